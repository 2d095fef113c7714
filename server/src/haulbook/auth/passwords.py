import unicodedata

from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext

# Plain bcrypt ignores all input after 72 bytes, which is 24 Japanese characters.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str, rounds: int) -> str:
    context = PASSWORD_CONTEXT.copy(bcrypt_sha256__rounds=rounds)
    return await run_in_threadpool(context.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str) -> bool:
    return await run_in_threadpool(PASSWORD_CONTEXT.verify, normalize_password(password), password_hash)
