from typing import Annotated

from pydantic import Field, StringConstraints

from rondo.models.users import Locale, Role
from rondo.schemas.base import SINGLE_LINE_PATTERN, EmailAddress, Name, Phone, Schema
from rondo.schemas.studios import TimezoneName
from rondo.schemas.users import UserResponse

DEFAULT_TIMEZONE = "Europe/Paris"

Password = Annotated[
    str, Field(min_length=1, max_length=128, pattern=SINGLE_LINE_PATTERN, repr=False)
]
NewPassword = Annotated[Password, Field(min_length=8)]
SixDigitCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignUpRequest(Schema):
    email: EmailAddress
    password: NewPassword
    role: Role
    name: Name
    phone: Phone = ""
    locale: Locale = Locale.EN
    # Coaches only. The studio takes the coach's name until it gets its own.
    studio_name: Name | None = None
    timezone: TimezoneName = DEFAULT_TIMEZONE


class SignInRequest(Schema):
    email: EmailAddress
    password: Password


class SessionResponse(Schema):
    token: str
    user: UserResponse


class PasswordResetCodeRequest(Schema):
    email: EmailAddress


class ResetPasswordRequest(Schema):
    email: EmailAddress
    code: SixDigitCode
    password: NewPassword


class VerifyEmailRequest(Schema):
    code: SixDigitCode


class ChangePasswordRequest(Schema):
    current_password: Password
    new_password: NewPassword


class ChangeEmailRequest(Schema):
    email: EmailAddress
    current_password: Password
