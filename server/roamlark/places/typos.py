"""How far a mistyped query may be from the name that it means."""

import math

# One wrong, extra or missing character changes at most three trigrams.
TRIGRAMS_PER_TYPO = 3
TYPO_COUNTS = (1, 2)
MIN_SIMILARITY_THRESHOLD = 0.5
MAX_TRANSPOSED_WORD_LENGTH = 10


def list_similarity_thresholds(name: str) -> list[float]:
    """Return the similarity that remains after one typo, then after two.

    A fixed threshold would admit every name that shares one common word with a long query.
    """
    trigram_count = len(name) + 1
    thresholds = set()
    for changed_count in (TRIGRAMS_PER_TYPO * typo_count for typo_count in TYPO_COUNTS):
        similarity = (trigram_count - changed_count) / (trigram_count + changed_count)
        thresholds.add(max(math.floor(similarity * 100) / 100, MIN_SIMILARITY_THRESHOLD))
    return sorted(thresholds, reverse=True)


def list_transpositions(name: str) -> list[str]:
    """Return a short word with each pair of adjacent letters swapped, and [] for other names.

    Similarity misses these typos: "luovre" has only three of the seven trigrams of "louvre".
    """
    if " " in name or len(name) > MAX_TRANSPOSED_WORD_LENGTH:
        return []
    return [
        name[:index] + name[index + 1] + name[index] + name[index + 2 :]
        for index in range(len(name) - 1)
    ]
