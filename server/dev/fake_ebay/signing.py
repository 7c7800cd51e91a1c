import json
from base64 import b64encode
from uuid import uuid4

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat


class NotificationSigner:
    def __init__(self) -> None:
        self.key_id = str(uuid4())
        self._private_key = ec.generate_private_key(ec.SECP256R1())

    def export_public_key(self) -> str:
        """Return the key as eBay does: PEM without line breaks."""
        public_key = self._private_key.public_key()
        pem = public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        return pem.decode().replace("\n", "")

    def sign_body(self, body: bytes) -> str:
        """Return the value of the X-EBAY-SIGNATURE header."""
        signature = self._private_key.sign(body, ec.ECDSA(hashes.SHA1()))
        header = {
            "alg": "ecdsa",
            "kid": self.key_id,
            "signature": b64encode(signature).decode(),
            "digest": "SHA1",
        }
        return b64encode(json.dumps(header).encode()).decode()
