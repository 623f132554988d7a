from roamlark.concierge.understanding.vocabulary import get_patterns, load_phrases
from roamlark.places.cities import load_name_index


def preload_language_data() -> None:
    """Load the city names and compile the phrases, which the first message would wait for."""
    load_name_index()
    for phrase_name in load_phrases():
        get_patterns(phrase_name)
