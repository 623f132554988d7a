from pydantic import Field, HttpUrl
from pydantic_settings import BaseSettings

FINGERPRINT_PATTERN = "[0-9A-F]{2}(:[0-9A-F]{2}){31}"


class AppLinkSettings(BaseSettings):
    android_certificate_fingerprints: str | None = Field(
        default=None, pattern=f"^{FINGERPRINT_PATTERN}(,{FINGERPRINT_PATTERN})*$"
    )
    """The SHA-256 fingerprints of the app's signing certificates, separated by commas."""
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
