"""Receipt images on disk, in one directory per user. No route serves them."""

import os
import shutil
from pathlib import Path

from PIL import Image


def write_private_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    path.touch(mode=0o600)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        # The app deletes its copy once the upload is acknowledged.
        os.fsync(file.fileno())


def load_grayscale_image(path: Path) -> Image.Image:
    with Image.open(path) as image:
        return image.convert("L")


def delete_directory(path: Path) -> None:
    if path.exists():
        shutil.rmtree(path)
