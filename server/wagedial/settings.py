"""Settings, read from the environment variables of the same names in upper case."""

from typing import Annotated

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class ConnectionSettings(BaseSettings):
    """Addresses of the backing services: all that migrations and the operator command need."""

    # hide_input_in_errors keeps secrets out of the validation error that stops the server.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str | None = Field(default=None, repr=False)


class Settings(ConnectionSettings):
    session_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    identity_hash_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
