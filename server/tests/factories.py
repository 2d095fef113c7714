"""Each factory commits, so that the server's own sessions see the record."""

from dataclasses import dataclass
from uuid import uuid4

from pydantic import SecretStr

from haulbook.auth.models import User
from haulbook.auth.passwords import hash_password
from haulbook.auth.service import start_auth_session
from haulbook.companies.models import Company, Language
from haulbook.inspection_items.models import InspectionItem
from haulbook.members.models import Member, Role
from haulbook.settings import Settings
from haulbook.vehicles.models import Vehicle

SECRET_KEY = SecretStr("test-secret-key-0123456789abcdef0123456789")
BCRYPT_ROUNDS = 4
POOL_SIZE = 5
PASSWORD = "correct horse battery"


def build_settings(database_url, media_directory):
    return Settings(
        database_url=database_url,
        database_pool_size=POOL_SIZE,
        secret_key=SECRET_KEY,
        bcrypt_rounds=BCRYPT_ROUNDS,
        media_directory=media_directory,
    )


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


@dataclass(frozen=True)
class Actor:
    """A signed-in user. `member` is None if they have no company."""

    user: User
    member: Member | None
    token: str

    @property
    def auth_headers(self):
        return build_auth_headers(self.token)


async def save_record(session, record):
    session.add(record)
    await session.commit()
    return record


async def update_record(session, record, **changes):
    return await save_record(session, record.sqlmodel_update(changes))


async def create_company(session, **overrides):
    defaults = {"name": "Minato Freight", "time_zone": "Asia/Tokyo", "language": Language.EN}
    return await save_record(session, Company(**defaults | overrides))


async def create_token(session, user):
    token = start_auth_session(session, user.id, SECRET_KEY).token
    await session.commit()
    return token


async def create_actor(session, company=None, **member_overrides):
    password_hash = await hash_password(PASSWORD, BCRYPT_ROUNDS)
    user = await save_record(session, User(email=f"{uuid4().hex}@example.com", password_hash=password_hash))
    member = None
    if company:
        fields = {"display_name": "Ken Sato", "role": Role.DRIVER} | member_overrides
        member = await save_record(session, Member(company_id=company.id, user_id=user.id, **fields))
    return Actor(user, member, await create_token(session, user))


async def create_vehicle(session, company, **overrides):
    defaults = {"plate": f"Shinagawa 100 {uuid4().hex[:4]}", "name": "Isuzu Forward"}
    return await save_record(session, Vehicle(company_id=company.id, **defaults | overrides))


async def create_inspection_item(session, company, **overrides):
    defaults = {"label": "Brake fluid level", "order": 0}
    return await save_record(session, InspectionItem(company_id=company.id, **defaults | overrides))
