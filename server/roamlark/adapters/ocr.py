import asyncio
import os
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from statistics import fmean
from typing import Protocol

import pytesseract
from PIL import Image

from roamlark.settings import Settings
from roamlark.stars.receipts.preprocessing import deskew_text, normalize_lighting
from roamlark.stars.receipts.storage import load_grayscale_image

OCR_TIMEOUT_SECONDS = 45
MIN_UPRIGHT_CONFIDENCE = 75
# Mode 6 reads one block of text, which keeps a label and its amount on the same line.
TESSERACT_OPTIONS = "--psm 6"


class ReceiptReadError(Exception):
    pass


class ReceiptReader(Protocol):
    async def read_text(self, image_path: Path) -> str:
        """Return the lines of text in the image. Raise `ReceiptReadError` if OCR fails."""


@dataclass(frozen=True)
class Recognition:
    text: str
    confidence: float


class TesseractReceiptReader:
    def __init__(self, languages: str) -> None:
        self._languages = languages
        # Tesseract's OpenMP threads busy-wait, which slows down workers that run in parallel.
        os.environ.setdefault("OMP_THREAD_LIMIT", "1")

    async def read_text(self, image_path: Path) -> str:
        try:
            return await asyncio.to_thread(self._read_either_orientation, image_path)
        except (OSError, RuntimeError) as error:
            raise ReceiptReadError(f"Tesseract failed: {type(error).__name__}") from error

    def _read_either_orientation(self, image_path: Path) -> str:
        image = deskew_text(normalize_lighting(load_grayscale_image(image_path)))
        recognitions = [self._recognize_image(image)]
        if recognitions[0].confidence < MIN_UPRIGHT_CONFIDENCE:
            recognitions.append(self._recognize_image(image.rotate(180)))
        return max(recognitions, key=lambda recognition: recognition.confidence).text

    def _recognize_image(self, image: Image.Image) -> Recognition:
        table = pytesseract.image_to_data(
            image,
            lang=self._languages,
            config=TESSERACT_OPTIONS,
            output_type=pytesseract.Output.DICT,
            timeout=OCR_TIMEOUT_SECONDS,
        )
        words_by_line = defaultdict(list)
        confidences = []
        for index, word in enumerate(table["text"]):
            if word.strip():
                words_by_line[table["par_num"][index], table["line_num"][index]].append(word)
                confidences.append(table["conf"][index])
        return Recognition(
            text="\n".join(" ".join(words) for words in words_by_line.values()),
            confidence=fmean(confidences or [0]),
        )


def create_receipt_reader(settings: Settings) -> ReceiptReader:
    return TesseractReceiptReader(settings.ocr_languages)
