from pathlib import Path

from pydantic_settings import BaseSettings


class StarSettings(BaseSettings):
    receipt_directory: Path
    """A private directory that every API process and worker can read and write."""
    ocr_languages: str = "eng"
    """Installed Tesseract language packs, joined with `+`, for example `eng+por+jpn`."""
