"""Downloads a place file if necessary, detects its format from its content, and reads it."""

import gzip
import re
import zlib
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import date
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import IO, TextIO

import httpx

from roamlark.core.http import open_http_client
from roamlark.places.importing.csv_file import read_csv
from roamlark.places.importing.records import PlaceFileError, RowIterator
from roamlark.places.importing.report import ProgressCallback
from roamlark.places.sources import PlaceSource

DOWNLOAD_TIMEOUT_SECONDS = 300
HTTP_HEADERS = {"User-Agent": "Roamlark place importer"}
SIGNATURE_LENGTH = 4_096
EXCERPT_LENGTH = 20
GZIP_SIGNATURE = b"\x1f\x8b"
UNSUPPORTED_FORMATS = {
    b"PK\x03\x04": "a ZIP archive or an Excel workbook; extract it, or save it as CSV UTF-8",
    b"<": "XML or HTML; convert OpenStreetMap XML with `osmium cat FILE -o FILE.osm.pbf`",
}


@asynccontextmanager
async def open_location(location: str, on_progress: ProgressCallback) -> AsyncIterator[Path]:
    """Yield `location` as a path, or the path of a temporary download if it is a URL."""
    if not location.startswith(("http://", "https://")):
        yield Path(location)
        return
    with NamedTemporaryFile() as file:
        await _download_file(location, file, on_progress)
        yield Path(file.name)


def read_rows(path: Path, *, csv_source: PlaceSource, today: date) -> RowIterator:
    try:
        yield from _read_detected_format(path, csv_source, today)
    except UnicodeDecodeError as error:
        excerpt = error.object[max(error.start - EXCERPT_LENGTH, 0) : error.end]
        raise PlaceFileError(
            f"text is not UTF-8 at {excerpt!r}; in a spreadsheet, save as CSV UTF-8"
        ) from None
    except (OSError, EOFError, zlib.error) as error:
        raise PlaceFileError(f"cannot read the file: {error}") from None


async def _download_file(url: str, file: IO[bytes], on_progress: ProgressCallback) -> None:
    try:
        async with (
            open_http_client(headers=HTTP_HEADERS, timeout=DOWNLOAD_TIMEOUT_SECONDS) as client,
            client.stream("GET", url, follow_redirects=True) as response,
        ):
            if not response.is_success:
                raise PlaceFileError(f"download failed with status {response.status_code}")
            total_byte_count = int(response.headers.get("Content-Length", 0)) or None
            async for chunk in response.aiter_bytes():
                file.write(chunk)
                on_progress("Downloading", response.num_bytes_downloaded, total_byte_count)
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise PlaceFileError(f"download failed: {error!r}") from None
    file.flush()


def _read_detected_format(path: Path, csv_source: PlaceSource, today: date) -> RowIterator:
    # The readers load large native libraries, so each is imported only for its format.
    with path.open("rb") as file:
        signature = file.read(SIGNATURE_LENGTH)
    for prefix, description in UNSUPPORTED_FORMATS.items():
        if signature.startswith(prefix):
            raise PlaceFileError(f"file is {description}")
    if signature.startswith(b"PAR1"):
        from roamlark.places.importing.overture import read_overture

        yield from read_overture(path)
    elif b"OSMHeader" in signature[:32]:
        from roamlark.places.importing.osm_pbf import read_pbf

        yield from read_pbf(path, today)
    else:
        open_file = gzip.open if signature.startswith(GZIP_SIGNATURE) else open
        with open_file(path, "rt", encoding="utf-8-sig", newline="") as stream:
            yield from _read_text(stream, csv_source, today)


def _read_text(stream: TextIO, csv_source: PlaceSource, today: date) -> RowIterator:
    # `lstrip` also removes the U+001E that starts each record of a GeoJSON sequence.
    start = stream.read(SIGNATURE_LENGTH).lstrip()
    stream.seek(0)
    if not start.startswith("{"):
        return read_csv(stream, csv_source)

    from roamlark.places.importing import osm_json

    if re.search(r'"elements"\s*:\s*\[', start):
        return osm_json.read_overpass_response(stream, today)
    if re.search(r'"features"\s*:\s*\[', start):
        return osm_json.read_geojson_collection(stream, today)
    return osm_json.read_geojson_sequence(stream, today)
