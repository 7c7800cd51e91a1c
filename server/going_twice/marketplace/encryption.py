from cryptography.fernet import Fernet


class TokenCipher:
    """Encrypts marketplace tokens for storage."""

    def __init__(self, key: str) -> None:
        self._fernet = Fernet(key)

    def encrypt_token(self, token: str) -> str:
        return self._fernet.encrypt(token.encode()).decode()

    def decrypt_token(self, encrypted_token: str) -> str:
        return self._fernet.decrypt(encrypted_token).decode()
