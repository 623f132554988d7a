"""Codes that people read aloud and type, such as room and referral codes."""

import secrets

# Omits 0, 1, I, L and O, which are easily confused.
SHORT_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"


def generate_short_code(length: int) -> str:
    return "".join(secrets.choice(SHORT_CODE_ALPHABET) for _ in range(length))


def normalize_short_code(text: str) -> str:
    """Return `text` in upper case, without spaces or punctuation."""
    return "".join(character for character in text.upper() if character.isalnum())
