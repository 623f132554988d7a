"""Reads the items of one large JSON array without loading the document."""

import json
import re
from collections.abc import Iterator
from typing import Any, TextIO

from roamlark.places.importing.records import PlaceFileError

CHUNK_CHARACTER_COUNT = 1 << 20
MAX_ITEM_CHARACTER_COUNT = 1 << 25
SEPARATOR_PATTERN = re.compile(r"[\s,]*")
# Overpass reports a timeout after the elements that it had found until then.
ERROR_REMARK_PATTERN = re.compile(r'"remark"\s*:\s*"(runtime error.*)"')


def iterate_array_items(stream: TextIO, key: str) -> Iterator[Any]:
    """Yield the items of the array under `key`, which must start in the first chunk."""
    decoder = json.JSONDecoder()
    buffer = stream.read(CHUNK_CHARACTER_COUNT)
    array_start = re.search(rf'"{key}"\s*:\s*\[', buffer)
    if array_start is None:
        raise PlaceFileError(f"JSON document has no {key!r} array")
    index = array_start.end()
    item_count = 0
    while not buffer.startswith("]", index := _skip_separators(buffer, index)):
        try:
            item, index = decoder.raw_decode(buffer, index)
        except json.JSONDecodeError as error:
            chunk = stream.read(CHUNK_CHARACTER_COUNT)
            if not chunk or len(buffer) - index > MAX_ITEM_CHARACTER_COUNT:
                raise PlaceFileError(
                    f"item {item_count + 1} of {key!r} is invalid or truncated JSON: {error.msg}"
                ) from None
            buffer, index = buffer[index:] + chunk, 0
        else:
            item_count += 1
            yield item
    if remark := ERROR_REMARK_PATTERN.search(buffer[index:] + stream.read(CHUNK_CHARACTER_COUNT)):
        raise PlaceFileError(f"Overpass response is incomplete: {remark[1]}")


def _skip_separators(buffer: str, index: int) -> int:
    separators = SEPARATOR_PATTERN.match(buffer, index)
    return separators.end() if separators else index
