"""Reads an operator's own places from CSV, as a text editor or a spreadsheet saves it."""

import csv
import re
from collections.abc import Callable
from functools import partial
from itertools import chain, islice
from typing import Any, NamedTuple, TextIO

from roamlark.places.importing import values
from roamlark.places.importing.csv_cells import CELL_PARSERS
from roamlark.places.importing.records import (
    DEFAULT_CSV_SCORE,
    PlaceFileError,
    PlaceRecord,
    RowIterator,
    SkippedRow,
    SkipReason,
    build_record_id,
    derive_record_id,
)
from roamlark.places.models import Photo
from roamlark.places.names import normalize_name
from roamlark.places.sources import PlaceSource

REQUIRED_COLUMNS = ("name", "category", "lat", "lng")
IGNORED_COLUMN = "#"
COLUMNS_BY_SPELLING = {
    **{column.replace("_", ""): column for column in ("id", *CELL_PARSERS)},
    "latitude": "lat",
    "longitude": "lng",
    "lon": "lng",
    "hours": "opening_hours",
}
# Further photos go in photo_url_2, photo_credit_2, and so on.
PHOTO_SUFFIXES = ("", "_2", "_3", "_4", "_5")
PHOTO_HEADING_PATTERN = re.compile(r"photo(url|credit|blurhash)([2-5])")
DELIMITERS = ",;\t|"
MAX_HEADER_ROW_NUMBER = 20


class Header(NamedTuple):
    row_number: int
    delimiter: str
    columns: list[str]


def read_csv(stream: TextIO, source: PlaceSource) -> RowIterator:
    first_lines = list(islice(stream, MAX_HEADER_ROW_NUMBER))
    header = _find_header(first_lines)
    parsers = _build_parsers(source)
    _validate_header(header, parsers)
    lines = chain(first_lines[header.row_number :], stream)
    rows = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    row_number = header.row_number
    try:
        for row_number, row in enumerate(rows, start=header.row_number + 1):
            try:
                if cells := _parse_cells(row, header.columns, parsers):
                    yield _build_record(cells, source)
            except ValueError as error:
                yield SkippedRow(SkipReason.MALFORMED, f"row {row_number}, {error}")
    except csv.Error as error:
        raise PlaceFileError(f"row {row_number + 1}: invalid quoting ({error})") from None
    if row_number == header.row_number:
        raise PlaceFileError(f"row {row_number}: no rows follow the header")


def _find_header(lines: list[str]) -> Header:
    """Return the row and delimiter that give the most required columns."""
    candidates = [
        Header(row_number, delimiter, [_parse_heading(cell) for cell in line.split(delimiter)])
        for row_number, line in enumerate(lines, start=1)
        for delimiter in DELIMITERS
    ]
    if not candidates:
        raise PlaceFileError("file is empty")
    return max(candidates, key=lambda header: len({*header.columns} & {*REQUIRED_COLUMNS}))


def _parse_heading(cell: str) -> str:
    heading = cell.strip().strip('"')
    if heading.startswith(IGNORED_COLUMN):
        return IGNORED_COLUMN
    spelling = normalize_name(heading).replace(" ", "")
    if match := PHOTO_HEADING_PATTERN.fullmatch(spelling):
        return f"photo_{match[1]}_{match[2]}"
    return COLUMNS_BY_SPELLING.get(spelling) or heading


def _build_parsers(source: PlaceSource) -> dict[str, Callable[[str], Any]]:
    photo_parsers = {
        column + suffix: parser
        for column, parser in CELL_PARSERS.items()
        if column.startswith("photo_")
        for suffix in PHOTO_SUFFIXES
    }
    return {"id": partial(build_record_id, source), **CELL_PARSERS, **photo_parsers}


def _validate_header(header: Header, parsers: dict[str, Any]) -> None:
    position = f"row {header.row_number}"
    if missing_columns := [name for name in REQUIRED_COLUMNS if name not in header.columns]:
        raise PlaceFileError(f"{position}: CSV header lacks {', '.join(missing_columns)}")
    for column in (name for name in header.columns if name and name != IGNORED_COLUMN):
        if column not in parsers:
            raise PlaceFileError(
                f"{position}, column {column!r}: unknown column. Start its heading with # to "
                f"ignore it, or use one of id, {', '.join(CELL_PARSERS)}"
            )
        if header.columns.count(column) > 1:
            raise PlaceFileError(f"{position}, column {column!r}: appears more than once")


def _parse_cells(
    row: list[str], columns: list[str], parsers: dict[str, Callable[[str], Any]]
) -> dict[str, Any]:
    """Return the parsed values of the non-empty cells by column."""
    cells = {}
    for index, cell in enumerate(row):
        text = values.clean_text(cell, max_length=None)
        column = columns[index] if index < len(columns) else ""
        if text is None or column == IGNORED_COLUMN:
            continue
        if not column:
            raise ValueError(f"column {index + 1}: {text[:60]!r} has no heading; check the quoting")
        try:
            cells[column] = parsers[column](text)
        except ValueError as error:
            raise ValueError(f"column {column!r}: {text[:60]!r} is invalid: {error}") from None
    return cells


def _build_record(cells: dict[str, Any], source: PlaceSource) -> PlaceRecord:
    for column in REQUIRED_COLUMNS:
        if column not in cells:
            raise ValueError(f"column {column!r}: a value is required")
    fields = {column: value for column, value in cells.items() if column in PlaceRecord._fields}
    fields.setdefault("id", derive_record_id(source, cells["name"], cells["lat"], cells["lng"]))
    if admission := cells.get("admission"):
        fields["is_free"] = bool(values.FREE_ADMISSION_PATTERN.fullmatch(admission))
        fields["admission"] = None if fields["is_free"] else values.format_admission(admission)
    return PlaceRecord(
        **fields,
        source=source,
        quality_score=cells["score"] / 100 if "score" in cells else DEFAULT_CSV_SCORE,
        photos=tuple(
            Photo(
                url=cells[f"photo_url{suffix}"],
                blurhash=cells.get(f"photo_blurhash{suffix}"),
                credit=cells.get(f"photo_credit{suffix}"),
            )
            for suffix in PHOTO_SUFFIXES
            if f"photo_url{suffix}" in cells
        ),
        is_indoor=cells.get("indoor"),
        is_closed=cells.get("status"),
    )
