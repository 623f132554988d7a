"""Validates an uploaded file and re-encodes it, so that the original is never stored."""

from io import BytesIO

from PIL import Image, ImageOps

from roamlark.core.errors import AppError, InvalidRequestError

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_MEGAPIXELS = 50
MAX_STORED_SIZE = (2400, 2400)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


class InvalidImageError(InvalidRequestError):
    code = "receipt_not_image"


class ImageTooLargeError(AppError):
    status_code = 413
    code = "receipt_too_large"

    def __init__(self, detail: str) -> None:
        super().__init__(detail, max_megabytes=MAX_FILE_MEGABYTES, max_megapixels=MAX_MEGAPIXELS)


def reencode_upload(content: bytes) -> bytes:
    """Return `content` as an upright JPEG without metadata, at most `MAX_STORED_SIZE`."""
    if len(content) > MAX_FILE_BYTES:
        raise ImageTooLargeError(f"byte_count={len(content)} exceeds {MAX_FILE_BYTES=}")
    try:
        image = _decode_image(content)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image exceeds {MAX_MEGAPIXELS=}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(f"file is not a valid image in {ACCEPTED_FORMATS=}") from error

    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    # `Image.open` reads only the header, so the size is checked before any pixel is decoded.
    image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise ImageTooLargeError(f"size={image.size} exceeds {MAX_MEGAPIXELS=}")
    image.thumbnail(MAX_STORED_SIZE)
    foreground = ImageOps.exif_transpose(image).convert("RGBA")
    background = Image.new("RGBA", foreground.size, "white")
    return Image.alpha_composite(background, foreground).convert("RGB")
