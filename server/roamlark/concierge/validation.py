from roamlark.concierge.schemas import MAX_MESSAGE_LENGTH
from roamlark.core.errors import InvalidRequestError
from roamlark.core.schemas import UNSTORABLE_CHARACTER_PATTERN


class EmptyMessageError(InvalidRequestError):
    code = "message_empty"


class MessageTooLongError(InvalidRequestError):
    code = "message_too_long"


class UnsupportedCharacterError(InvalidRequestError):
    code = "message_has_unsupported_character"


def validate_message_text(text: str) -> str:
    """Return `text` without surrounding whitespace, or raise an error that names the cause."""
    text = text.strip()
    if not text:
        raise EmptyMessageError("text is empty")
    if len(text) > MAX_MESSAGE_LENGTH:
        raise MessageTooLongError(
            f"text has {len(text)} characters; the maximum is {MAX_MESSAGE_LENGTH}",
            max_length=MAX_MESSAGE_LENGTH,
        )
    if match := UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise UnsupportedCharacterError(
            f"text contains the unsupported character U+{ord(match[0]):04X}"
        )
    return text
