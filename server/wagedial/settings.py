"""Settings, read from the environment variables of the same names in upper case."""

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32


class EnvironmentSettings(BaseSettings):
    # hide_input_in_errors keeps secrets out of the validation error that stops the server.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class ConnectionSettings(EnvironmentSettings):
    """Addresses of the backing services: all that migrations and the operator command need."""

    database_url: str = Field(pattern=r"^postgres(ql)?(\+asyncpg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str | None = Field(default=None, repr=False)


class Settings(ConnectionSettings):
    session_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    identity_hash_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)


def describe_settings_error(error: ValidationError) -> str:
    """Return one line for each invalid environment variable, without its value."""
    return "\n".join(
        ": ".join([*(str(name).upper() for name in detail["loc"]), detail["msg"]])
        for detail in error.errors()
    )
