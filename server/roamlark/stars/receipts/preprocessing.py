"""Corrects the lighting and rotation of a grayscale photo of printed text."""

from collections.abc import Iterable

import numpy as np
from PIL import Image, ImageFilter, ImageOps

BACKGROUND_REDUCTION_FACTOR = 4
BACKGROUND_KERNEL_SIZE = 7
NOISE_GRAY_LEVELS = 6
FULL_CONTRAST_RATIO = 0.45
"""A pixel darker than its background by this fraction becomes black."""
FOREGROUND_THRESHOLD = 150
MIN_FOREGROUND_FRACTION = 0.0002
SKEW_SAMPLE_SIZE = (700, 700)


def normalize_lighting(image: Image.Image) -> Image.Image:
    """Return black text on white, whatever the exposure, shadows and surface behind the paper."""
    # A morphological closing removes thin dark strokes and keeps the edges of the paper.
    background_image = (
        image.reduce(BACKGROUND_REDUCTION_FACTOR)
        .filter(ImageFilter.MaxFilter(BACKGROUND_KERNEL_SIZE))
        .filter(ImageFilter.MinFilter(BACKGROUND_KERNEL_SIZE + 2))
        .resize(image.size, Image.Resampling.BILINEAR)
    )
    background = np.asarray(background_image, dtype=np.float32)
    pixels = np.asarray(image.filter(ImageFilter.GaussianBlur(0.8)), dtype=np.float32)
    contrast = (background - pixels - NOISE_GRAY_LEVELS) / (background + 1)
    darkness = np.clip(contrast / FULL_CONTRAST_RATIO, 0, 1)
    return Image.fromarray((255 * (1 - darkness)).astype(np.uint8))


def is_blank(image: Image.Image) -> bool:
    foreground = np.asarray(normalize_lighting(image)) < FOREGROUND_THRESHOLD
    return bool(foreground.mean() < MIN_FOREGROUND_FRACTION)


def deskew_text(image: Image.Image) -> Image.Image:
    """Rotate black text on white until its lines are horizontal. It can end upside down."""
    sample = image.copy()
    sample.thumbnail(SKEW_SAMPLE_SIZE)
    rows, columns = np.nonzero(np.asarray(ImageOps.autocontrast(sample)) < FOREGROUND_THRESHOLD)
    if rows.size == 0:
        return image

    def measure_line_sharpness(degrees: float) -> float:
        # At the text's angle, the projection alternates sharply between lines and gaps.
        radians = np.radians(degrees)
        offsets = rows * np.cos(radians) - columns * np.sin(radians)
        profile = np.bincount((offsets - offsets.min()).astype(int))
        smoothed_profile = np.convolve(profile, [1, 2, 3, 2, 1])
        return float(np.square(np.diff(smoothed_profile)).sum())

    def find_best_angle(angles: Iterable[float]) -> float:
        return max(angles, key=measure_line_sharpness)

    coarse_angle = find_best_angle(range(-90, 90))
    angle = find_best_angle(coarse_angle + step / 5 for step in range(-4, 5))
    return image.rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor=255)
