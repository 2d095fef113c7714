from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from haulbook.companies.models import Language
from haulbook.fields import NORMALIZED, Timestamp, TypedCode
from haulbook.schemas import ApiSchema

MAX_PASSWORD_LENGTH = 128

Email = Annotated[EmailStr, NORMALIZED, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH), Field(repr=False)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]


class SignUpRequest(ApiSchema):
    email: Email
    password: NewPassword


class SignInRequest(ApiSchema):
    email: Email
    password: Password


class TokenResponse(ApiSchema):
    token: str
    expires_at: Timestamp


class PasswordResetRequest(ApiSchema):
    email: Email
    language: Language = Field(default=Language.EN, description="Used if the user has no company.")


class PasswordResetConfirmation(ApiSchema):
    email: Email
    code: TypedCode
    new_password: NewPassword
