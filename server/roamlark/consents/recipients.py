SPEECH_RECIPIENTS = ("Apple", "Google")
"""The operators of the speech recognisers on iOS and Android."""

MAX_RECIPIENT_LENGTH = 80
