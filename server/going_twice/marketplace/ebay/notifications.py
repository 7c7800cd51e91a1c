"""eBay's account-deletion notifications: the endpoint challenge, the signature and the body."""

import hashlib
import json
from base64 import b64decode

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import AliasPath, Base64Bytes, BaseModel, Field
from pydantic_core import from_json

from going_twice.marketplace.ebay.public_keys import PublicKeyStore

ACCOUNT_DELETION_TOPIC = "MARKETPLACE_ACCOUNT_DELETION"


class SignatureHeader(BaseModel):
    kid: str = Field(pattern=r"^[0-9A-Za-z_-]{1,64}$")
    signature: Base64Bytes


class Notification(BaseModel):
    topic: str | None = Field(default=None, validation_alias=AliasPath("metadata", "topic"))
    user_id: str | None = Field(
        default=None, validation_alias=AliasPath("notification", "data", "userId")
    )


def compute_challenge_response(
    challenge_code: str, verification_token: str, endpoint_url: str
) -> str:
    challenge = challenge_code + verification_token + endpoint_url
    return hashlib.sha256(challenge.encode()).hexdigest()


def parse_deleted_user_id(verified_body: bytes) -> str | None:
    """Return None for a notification of another topic, which eBay signs with the same key."""
    notification = Notification.model_validate_json(verified_body)
    return notification.user_id if notification.topic == ACCOUNT_DELETION_TOPIC else None


async def verify_signature(body: bytes, signature_header: str, key_store: PublicKeyStore) -> bool:
    try:
        header = SignatureHeader.model_validate_json(b64decode(signature_header))
        # eBay signs the compact form of the JSON, which a proxy may have reformatted.
        compact_body = json.dumps(from_json(body), separators=(",", ":"), ensure_ascii=False)
    except ValueError:
        return False
    public_key = await key_store.find_key(header.kid)
    return public_key is not None and any(
        _is_signature_valid(public_key, header.signature, signed_bytes)
        for signed_bytes in (body, compact_body.encode())
    )


def _is_signature_valid(
    public_key: ec.EllipticCurvePublicKey, signature: bytes, signed_bytes: bytes
) -> bool:
    try:
        public_key.verify(signature, signed_bytes, ec.ECDSA(hashes.SHA1()))
    except InvalidSignature:
        return False
    return True
