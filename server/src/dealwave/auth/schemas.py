import re
from typing import Annotated

from pydantic import AfterValidator, Field

from dealwave.core.schemas import Email, Name, Schema


def normalize_code(text: str) -> str:
    code = re.sub(r"[\s-]", "", text)
    if not re.fullmatch(r"[0-9]{6}", code):
        raise ValueError("Enter the six digits from the email.")
    return code


SixDigitCode = Annotated[str, AfterValidator(normalize_code)]


class CodeRequest(Schema):
    email: Email


class SignInRequest(Schema):
    email: Email
    device_name: Name = "Unknown device"
    time_zone: str | None = Field(
        default=None, description="Becomes the user's time zone at the first sign-in."
    )


class CodeSignInRequest(SignInRequest):
    code: SixDigitCode


class PasswordSignInRequest(SignInRequest):
    password: str = Field(max_length=1000)


class RefreshRequest(Schema):
    refresh_token: str = Field(max_length=1000)


class TokenPair(Schema):
    access_token: str
    refresh_token: str
