"""Configuration, read from the environment and validated at start-up."""

import re
from pathlib import Path
from typing import Annotated, Self

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import AfterValidator, Field, HttpUrl, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

POSTGRESQL_SCHEME_PATTERN = re.compile(r"^postgres(ql)?(\+psycopg)?://")


def normalize_base_url(url: str) -> str:
    """Validate `url` and remove its trailing slash, so that a path can be appended."""
    return str(HttpUrl(url)).rstrip("/")


BaseUrl = Annotated[str, AfterValidator(normalize_base_url)]
MailAddress = Annotated[str, Field(pattern=r"^.+@.+$")]


class DatabaseSettings(BaseSettings):
    """The subset of `Settings` that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, database_url: SecretStr) -> SecretStr:
        url = database_url.get_secret_value()
        if not POSTGRESQL_SCHEME_PATTERN.match(url):
            raise ValueError("expected a postgresql:// URL")
        return SecretStr(POSTGRESQL_SCHEME_PATTERN.sub("postgresql://", url))


class Settings(DatabaseSettings):
    public_url: BaseUrl
    app_redirect_url: str = "goingtwice://marketplace"
    jwt_secret: SecretStr = Field(min_length=32)
    token_encryption_key: SecretStr
    upload_directory: Path = Path("uploads")
    sync_cooldown_seconds: int = Field(default=30, ge=0)

    ebay_client_id: str
    ebay_client_secret: SecretStr
    ebay_ru_name: str
    ebay_campaign_id: str
    ebay_verification_token: SecretStr
    ebay_api_url: BaseUrl = "https://api.ebay.com"
    ebay_auth_url: BaseUrl = "https://auth.ebay.com"
    ebay_identity_url: BaseUrl = "https://apiz.ebay.com"
    # None selects each listing's own eBay site.
    ebay_listing_url: BaseUrl | None = None
    ebay_daily_call_limit: int = Field(default=5000, gt=0)

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: MailAddress
    support_email: MailAddress

    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_private_key: SecretStr = SecretStr("")
    apns_topic: str = "com.goingtwice.app"
    apns_production_url: BaseUrl = "https://api.push.apple.com"
    apns_sandbox_url: BaseUrl = "https://api.sandbox.push.apple.com"

    @property
    def is_apns_configured(self) -> bool:
        return bool(self.apns_key_id)

    @field_validator("token_encryption_key")
    @classmethod
    def validate_encryption_key(cls, key: SecretStr) -> SecretStr:
        Fernet(key.get_secret_value())
        return key

    @field_validator("apns_private_key")
    @classmethod
    def normalize_apns_private_key(cls, key: SecretStr) -> SecretStr:
        # Many environment files hold a multi-line value on one line, with escaped line breaks.
        pem_text = key.get_secret_value().replace("\\n", "\n")
        if pem_text:
            try:
                load_pem_private_key(pem_text.encode(), password=None)
            except ValueError:
                raise ValueError("expected the PEM text of the .p8 file") from None
        return SecretStr(pem_text)

    @model_validator(mode="after")
    def validate_apns_credentials(self) -> Self:
        credentials = [self.apns_key_id, self.apns_team_id, self.apns_private_key]
        if any(credentials) and not all(credentials):
            raise ValueError("APNS_KEY_ID, APNS_TEAM_ID and APNS_PRIVATE_KEY must be set together")
        return self
