"""Argon2 hashing, on a bounded thread pool so that it never blocks the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# The parameters are those of the OWASP Password Storage Cheat Sheet.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__time_cost=2, argon2__parallelism=1
)
hashing_executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="password-hashing")


def normalize_password(password: str) -> str:
    """Keyboards differ in whether a letter such as ó is one code point or two."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, password_context.hash, normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With a null `password_hash`, passlib spends the time of a verification and returns False."""
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, password_context.verify, normalize_password(password), password_hash
    )
