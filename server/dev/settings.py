"""Settings for development and tests. None of these secrets protects anything."""

from base64 import urlsafe_b64encode
from pathlib import Path

from going_twice.settings import Settings


def create_dev_settings(
    *, database_url: str, public_url: str, ebay_url: str, smtp_port: int, upload_directory: Path
) -> Settings:
    return Settings(
        database_url=database_url,
        public_url=public_url,
        jwt_secret="development-jwt-secret-of-32-bytes",
        token_encryption_key=urlsafe_b64encode(b"development-token-encryption-key").decode(),
        upload_directory=upload_directory,
        ebay_client_id="development-client-id",
        ebay_client_secret="development-client-secret",
        ebay_ru_name="development-ru-name",
        ebay_campaign_id="5338000000",
        ebay_verification_token="development-ebay-verification-token",
        ebay_api_url=ebay_url,
        ebay_auth_url=ebay_url,
        ebay_identity_url=ebay_url,
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_username=None,
        mail_from="Going Twice <no-reply@example.com>",
        support_email="support@example.com",
    )
