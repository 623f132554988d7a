from roamlark.concierge.understanding.spelling import load_word_frequencies
from roamlark.concierge.understanding.vocabulary import get_patterns, load_phrases
from roamlark.places.cities import load_name_index
from roamlark.rides.airports import load_airports


def preload_language_data() -> None:
    """Load the cities, airports, words and phrases that the first message would wait for."""
    load_name_index()
    load_airports()
    load_word_frequencies()
    for phrase_name in load_phrases():
        get_patterns(phrase_name)
