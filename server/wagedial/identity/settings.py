from pydantic import FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class IdentitySettings(BaseSettings):
    """Sign-in configuration, read from environment variables of the same names."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    apple_bundle_id: str
    apple_team_id: str
    apple_sign_in_key_id: str
    apple_sign_in_key_file: FilePath
    apple_token_encryption_key: SecretStr
    google_web_client_id: str
    google_ios_client_id: str
