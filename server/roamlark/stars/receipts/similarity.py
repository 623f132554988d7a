"""Recognises copies of one photo.

A perceptual hash finds candidates. It cannot decide alone, because receipts from one till differ
in a few characters and can have equal hashes, so a pixel comparison confirms each candidate.
"""

import imagehash
import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter

HASH_SIZE = 16
BAND_COUNT = 12
BAND_VALUE_BITS = 24
MAX_COMPARISON_SIDE = 900
MAX_ASPECT_RATIO_DIFFERENCE = 0.02
MAX_PIXEL_DIFFERENCE = 0.22
"""As a fraction of the image's range of gray levels."""


def compute_image_hash(image: Image.Image) -> str:
    """Return a 256-bit perceptual hash in hexadecimal."""
    return str(imagehash.phash(image, hash_size=HASH_SIZE))


def compute_hash_distance(first_hash: str, second_hash: str) -> int:
    return (int(first_hash, 16) ^ int(second_hash, 16)).bit_count()


def split_hash_bands(image_hash: str) -> list[int]:
    """Return index keys. Hashes that differ in fewer than `BAND_COUNT` bits share at least one."""
    bits = f"{int(image_hash, 16):0{HASH_SIZE**2}b}"
    # Interleaving spreads the low frequencies, which most receipts share, over all bands.
    return [
        band_index << BAND_VALUE_BITS | int(bits[band_index::BAND_COUNT], 2)
        for band_index in range(BAND_COUNT)
    ]


def is_same_photo(first: Image.Image, second: Image.Image) -> bool:
    """Return whether two grayscale images differ only in compression, scale or brightness."""
    relative_aspect_ratio = (first.width / first.height) / (second.width / second.height)
    if abs(relative_aspect_ratio - 1) > MAX_ASPECT_RATIO_DIFFERENCE:
        return False
    scale = min(1, second.width / first.width, MAX_COMPARISON_SIDE / max(first.size))
    size = (max(1, round(first.width * scale)), max(1, round(first.height * scale)))
    first_pixels, second_pixels = _standardize(first, size), _standardize(second, size)
    # The maximum detects a single changed digit, which a mean would average out.
    difference = np.abs(first_pixels - second_pixels).max()
    return bool(difference <= MAX_PIXEL_DIFFERENCE * np.ptp(first_pixels))


def _standardize(image: Image.Image, size: tuple[int, int]) -> NDArray[np.float64]:
    blurred_image = image.resize(size, Image.Resampling.LANCZOS).filter(ImageFilter.GaussianBlur(1))
    pixels = np.asarray(blurred_image, dtype=np.float64)
    return (pixels - float(pixels.mean())) / max(float(pixels.std()), 1)
