"""Settings, read from environment variables and from `.env` in the repository root."""

from pathlib import Path

from pydantic import AnyHttpUrl, AnyUrl, Field, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).parent.parent
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent


class SmtpUrl(AnyUrl):
    _constraints = UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)


class DatabaseSettings(BaseSettings):
    """The subset of settings that `migrate` needs."""

    model_config = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env", extra="ignore")

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: AnyHttpUrl
    media_directory: Path
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: str
    web_directory: Path = REPOSITORY_DIRECTORY / "build" / "web"
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)

    def build_app_url(self, path: str) -> str:
        """Return the absolute address of `path` in the laptop client."""
        return f"{str(self.public_url).rstrip('/')}/app/{path}"
