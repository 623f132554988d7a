from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field

from roamlark.places.importing.records import SkippedRow, SkipReason

MAX_ERROR_COUNT = 50

ProgressCallback = Callable[[str, int, int | None], None]
"""Receives the name of the current stage, its completed amount, and its total if known."""


@dataclass
class ImportReport:
    added_count: int = 0
    updated_count: int = 0
    merged_count: int = 0
    unchanged_count: int = 0
    closed_count: int = 0
    skipped_counts: Counter[SkipReason] = field(default_factory=Counter)
    errors: list[str] = field(default_factory=list)
    """The file, position and cause of the first MAX_ERROR_COUNT malformed rows."""

    def count_skipped(self, reason: SkipReason, row_count: int = 1) -> None:
        if row_count:
            self.skipped_counts[reason] += row_count

    def add_skipped_row(self, location: str, row: SkippedRow) -> None:
        self.count_skipped(row.reason)
        if row.detail and len(self.errors) < MAX_ERROR_COUNT:
            self.errors.append(f"{location}: {row.detail}")
