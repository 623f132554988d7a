"""Encrypts stored third-party credentials with a key derived from `SECRET_KEY`."""

import base64
import hmac

from cryptography.fernet import Fernet

from roamlark.settings import Settings


def encrypt_text(settings: Settings, text: str) -> str:
    return _create_cipher(settings).encrypt(text.encode()).decode()


def decrypt_text(settings: Settings, encrypted_text: str) -> str:
    return _create_cipher(settings).decrypt(encrypted_text).decode()


def _create_cipher(settings: Settings) -> Fernet:
    key = hmac.digest(settings.secret_key.get_secret_value().encode(), b"encryption", "sha256")
    return Fernet(base64.urlsafe_b64encode(key))
