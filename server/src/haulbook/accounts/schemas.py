from uuid import UUID

from haulbook.auth.schemas import NewPassword, Password
from haulbook.companies.schemas import CompanyResponse
from haulbook.fields import Name
from haulbook.members.schemas import MemberResponse
from haulbook.schemas import ApiSchema


class UserResponse(ApiSchema):
    id: UUID
    email: str


class MeResponse(ApiSchema):
    """`member` and `company` are null until the user creates or joins a company."""

    user: UserResponse
    member: MemberResponse | None
    company: CompanyResponse | None


class ProfileUpdate(ApiSchema):
    display_name: Name


class PasswordChange(ApiSchema):
    current_password: Password
    new_password: NewPassword


class AccountDeletion(ApiSchema):
    password: Password
