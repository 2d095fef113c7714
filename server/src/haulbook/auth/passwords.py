import os
import unicodedata

from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext

# Plain bcrypt ignores all input after 72 bytes, which is 24 Japanese characters.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])
# Keeps a burst of sign-ins from taking all the threads and the CPU time of other requests.
HASHING_LIMITER = CapacityLimiter(os.cpu_count() or 1)


def _normalize_password(password: str) -> str:
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str, rounds: int) -> str:
    context = PASSWORD_CONTEXT.copy(bcrypt_sha256__rounds=rounds)
    return await to_thread.run_sync(context.hash, _normalize_password(password), limiter=HASHING_LIMITER)


async def verify_password(password: str, password_hash: str) -> bool:
    return await to_thread.run_sync(
        PASSWORD_CONTEXT.verify, _normalize_password(password), password_hash, limiter=HASHING_LIMITER
    )
