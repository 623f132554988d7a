"""Sorts a file's records by position on disk, so that memory use does not grow with the file.

Storing neighbours together lets a search read few table pages, and puts possible duplicates in
the same batch.
"""

import pickle
import sqlite3
from collections.abc import Iterator

from roamlark.places.categories import Category
from roamlark.places.importing.records import PlaceRecord
from roamlark.places.sources import PlaceSource

COORDINATE_STEP_COUNT = (1 << 20) - 1


class RecordSpool:
    def __init__(self) -> None:
        # An empty file name gives a temporary database that SQLite deletes on close.
        self._connection = sqlite3.connect("")
        self._connection.execute("CREATE TABLE records (id TEXT UNIQUE, z_order INT, content BLOB)")
        self.record_count = 0

    def add_record(self, record: PlaceRecord) -> bool:
        """Return False, and store nothing, if a record with the same id was added before."""
        cursor = self._connection.execute(
            "INSERT OR IGNORE INTO records VALUES (?, ?, ?)",
            (record.id, _compute_z_order(record), _serialize_record(record)),
        )
        self.record_count += cursor.rowcount
        return cursor.rowcount == 1

    def iterate_batches(self, batch_size: int) -> Iterator[list[PlaceRecord]]:
        cursor = self._connection.execute("SELECT content FROM records ORDER BY z_order, id")
        while rows := cursor.fetchmany(batch_size):
            yield [_deserialize_record(content) for (content,) in rows]

    def close(self) -> None:
        self._connection.close()


def _serialize_record(record: PlaceRecord) -> bytes:
    # Built-in types pickle several times faster than a named tuple with enum members.
    record_id, source, name, category, *other_values = record
    return pickle.dumps((record_id, str(source), name, str(category), other_values))


def _deserialize_record(content: bytes) -> PlaceRecord:
    record_id, source, name, category, other_values = pickle.loads(content)
    return PlaceRecord(record_id, PlaceSource(source), name, Category(category), *other_values)


def _compute_z_order(record: PlaceRecord) -> int:
    column = int((record.lng + 180) / 360 * COORDINATE_STEP_COUNT)
    row = int((record.lat + 90) / 180 * COORDINATE_STEP_COUNT)
    # Reading binary digits in base 4 inserts a zero bit before each, ready for interleaving.
    return int(f"{column:b}", 4) | int(f"{row:b}", 4) << 1
