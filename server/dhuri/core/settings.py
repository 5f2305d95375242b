"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal, Self

from pydantic import Field, FilePath, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1"})


class DatabaseSettings(BaseSettings):
    """The settings that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: SecretStr
    data_directory: Path = Path("data")


class Settings(DatabaseSettings):
    # RFC 7518 requires an HS256 key of at least 256 bits.
    jwt_secret: SecretStr = Field(min_length=32)
    allow_signup: bool = False
    run_scheduled_jobs: bool = True
    backup_retention_count: int = Field(14, ge=1)
    deployment: Literal["cloud", "onprem"] = "onprem"
    api_base_url: str = Field("", max_length=200, pattern=r"^(https?://\S+)?$")

    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_ca_file: FilePath | None = None
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: str = ""

    sms_gateway_url: HttpUrl | None = None
    sms_gateway_format: Literal["json", "form"] = "json"
    sms_gateway_headers: dict[str, str] = Field({}, repr=False)
    sms_gateway_fields: dict[str, str] = Field({"to": "$phone", "message": "$message"}, repr=False)

    @model_validator(mode="after")
    def check_message_channels(self) -> Self:
        """Sign-in codes travel on both channels, so neither may cross a network unencrypted."""
        if self.smtp_host and not self.smtp_from:
            raise ValueError("SMTP_FROM is required when SMTP_HOST is set")
        if self.smtp_security == "none" and self.smtp_host not in LOOPBACK_HOSTS:
            raise ValueError(
                f"SMTP_SECURITY=none needs a loopback SMTP_HOST, got {self.smtp_host!r}"
            )
        url = self.sms_gateway_url
        if url and url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError(f"SMS_GATEWAY_URL must use https for host {url.host!r}")
        return self
