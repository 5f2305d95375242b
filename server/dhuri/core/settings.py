"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: SecretStr
    data_directory: Path = Path("data")


class Settings(DatabaseSettings):
    # RFC 7518 requires an HS256 key of at least 256 bits.
    jwt_secret: SecretStr = Field(min_length=32)
    allow_signup: bool = False
    deployment: Literal["cloud", "onprem"] = "onprem"
    api_base_url: str = ""
