from typing import Annotated

from anyio import to_thread
from passlib.context import CryptContext
from pydantic import AfterValidator

MIN_PASSWORD_LENGTH = 10
# bcrypt ignores input past 72 bytes and rejects NUL.
MAX_PASSWORD_BYTES = 72

password_context = CryptContext(schemes=["bcrypt"])


def is_valid_password(password: str) -> bool:
    return (
        len(password) >= MIN_PASSWORD_LENGTH
        and len(password.encode()) <= MAX_PASSWORD_BYTES
        and "\0" not in password
    )


def validate_new_password(password: str) -> str:
    if not is_valid_password(password):
        raise ValueError(
            f"Use at least {MIN_PASSWORD_LENGTH} characters and at most {MAX_PASSWORD_BYTES} bytes."
        )
    return password


NewPassword = Annotated[str, AfterValidator(validate_new_password)]


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None or not is_valid_password(password):
        return False
    return await to_thread.run_sync(password_context.verify, password, password_hash)
