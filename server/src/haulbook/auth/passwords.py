"""Uses `bcrypt_sha256`, because plain bcrypt ignores all input after 72 bytes (24 Japanese characters)."""

import unicodedata

from fastapi.concurrency import run_in_threadpool
from passlib.hash import bcrypt_sha256


def normalize_password(password: str) -> str:
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str, rounds: int) -> str:
    return await run_in_threadpool(bcrypt_sha256.using(rounds=rounds).hash, normalize_password(password))


async def verify_password(password: str, password_hash: str) -> bool:
    return await run_in_threadpool(bcrypt_sha256.verify, normalize_password(password), password_hash)
