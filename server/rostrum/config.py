"""Settings, read from environment variables and from `.env` in the repository root."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    AnyHttpUrl,
    AnyUrl,
    Field,
    SecretStr,
    StringConstraints,
    UrlConstraints,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).parent.parent
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent

IceServerUrl = Annotated[str, StringConstraints(pattern=r"^(stun|turn)s?:\S+$")]
IceTransportPolicy = Literal["all", "relay"]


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
    meeting_max_participants: int = Field(default=8, ge=2, le=16)
    ice_server_urls: Annotated[list[IceServerUrl], NoDecode] = []
    ice_transport_policy: IceTransportPolicy = "all"
    # The `static-auth-secret` of the coturn server.
    turn_secret: SecretStr = SecretStr("")

    @field_validator("ice_server_urls", mode="before")
    @classmethod
    def split_urls(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def check_turn_settings(self) -> Self:
        has_turn_url = any(url.startswith("turn") for url in self.ice_server_urls)
        if has_turn_url and not self.turn_secret:
            raise ValueError("TURN_SECRET is required when ICE_SERVER_URLS has a turn: URL")
        if self.ice_transport_policy == "relay" and not has_turn_url:
            raise ValueError("ICE_TRANSPORT_POLICY=relay requires a turn: URL in ICE_SERVER_URLS")
        return self

    def build_app_url(self, path: str) -> str:
        """Return the absolute address of `path` in the laptop client."""
        return f"{str(self.public_url).rstrip('/')}/app/{path}"
