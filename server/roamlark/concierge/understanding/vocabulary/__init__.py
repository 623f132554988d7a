"""Loads the parser's data files.

A file in `phrases/` maps names to lists of regular expressions over normalized words. `<name>`
includes another list, and `<name:group>` also captures it. A list with captures is tried in order.
"""

import re
import tomllib
from functools import cache
from pathlib import Path
from typing import Any

DIRECTORY = Path(__file__).parent
REFERENCE_PATTERN = re.compile(r"(?<!\?P)<([a-z_]+)(?::([a-z_]+))?>")


@cache
def load_vocabulary(name: str) -> dict[str, Any]:
    return tomllib.loads((DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


@cache
def get_words(list_name: str) -> frozenset[str]:
    return frozenset(load_vocabulary("words")[list_name].split())


@cache
def load_phrases() -> dict[str, list[str]]:
    phrases = {"boundary": sorted(get_words("boundaries"))}
    for path in sorted((DIRECTORY / "phrases").glob("*.toml")):
        file_phrases = load_vocabulary(f"phrases/{path.stem}")
        if duplicate_names := phrases.keys() & file_phrases.keys():
            raise ValueError(f"{path.name} redefines the phrases {sorted(duplicate_names)}")
        phrases |= file_phrases
    return phrases


@cache
def get_patterns(phrase_name: str) -> tuple[re.Pattern[str], ...]:
    sources = [_expand_references(source) for source in load_phrases()[phrase_name]]
    if not any("(?P<" in source for source in sources):
        sources = ["|".join(sources)]
    return tuple(compile_word_pattern(source) for source in sources)


def compile_word_pattern(source: str) -> re.Pattern[str]:
    """Compile `source` so that a match starts and ends on word boundaries."""
    return re.compile(rf"(?<!\S)(?:{source})(?!\S)")


def _expand_references(source: str) -> str:
    def expand_reference(match: re.Match[str]) -> str:
        alternatives = "|".join(map(_expand_references, load_phrases()[match[1]]))
        return f"(?P<{match[2]}>{alternatives})" if match[2] else f"(?:{alternatives})"

    return REFERENCE_PATTERN.sub(expand_reference, source)
