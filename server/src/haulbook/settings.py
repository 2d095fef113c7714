from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AnyUrl, Field, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=2)


class Settings(DatabaseSettings):
    secret_key: SecretStr
    media_directory: Path = Path("media")
    basemap_path: Path | None = None
    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_from: str = Field(default="Haulbook <haulbook@localhost>", pattern=r"^.+@.+$")
    # At 12, two cores cannot check 100 simultaneous sign-ins within the app's request timeout.
    bcrypt_rounds: int = Field(default=11, ge=4, le=31)
    rate_limit_per_ip: int = Field(default=300, ge=1)

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_KEY_LENGTH or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS:
            raise ValueError(
                f"expected at least {MIN_SECRET_KEY_LENGTH} random characters, as from `openssl rand -hex 32`"
            )
        return secret_key


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
