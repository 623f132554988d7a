"""The tag vocabulary, and the tags that a place's name or other tags imply."""

import re
from collections.abc import Iterable

from roamlark.places.categories import Category
from roamlark.places.names import normalize_name

# fmt: off
DISH_TAGS = frozenset({
    "bagel", "bakery", "barbecue", "bubble_tea", "burger", "chicken", "coffee", "crepe", "curry",
    "dessert", "dim_sum", "diner", "donut", "dumplings", "fish_and_chips", "ice_cream", "juice",
    "kebab", "noodles", "pasta", "pho", "pizza", "ramen", "salad", "sandwich", "seafood", "steak",
    "sushi", "tacos", "tapas", "tea",
})
REGIONAL_CUISINE_TAGS = frozenset({
    "african", "american", "argentinian", "asian", "brazilian", "british", "caribbean", "catalan",
    "chinese", "ethiopian", "french", "georgian", "german", "greek", "indian", "indonesian",
    "irish", "italian", "japanese", "korean", "latin_american", "lebanese", "local", "malaysian",
    "mediterranean", "mexican", "middle_eastern", "moroccan", "peruvian", "portuguese", "russian",
    "spanish", "thai", "turkish", "vietnamese",
})
FEATURE_TAGS = frozenset({
    "breakfast", "brunch", "chain", "delivery", "dog_friendly", "family_friendly", "fast_food",
    "fine_dining", "gluten_free", "halal", "kosher", "live_music", "no_wheelchair",
    "outdoor_seating", "reservations", "romantic", "rooftop", "street_food", "takeaway", "vegan",
    "vegetarian", "view", "wheelchair", "wifi",
})
VENUE_TAGS = frozenset({
    "airport", "aquarium", "architecture", "art", "artwork", "beer", "bike", "boat", "books",
    "bridge", "casino", "castle", "church", "cocktails", "dancing", "food", "fountain", "gallery",
    "garden", "history", "hostel", "jazz", "karaoke", "mall", "massage", "memorial", "metro",
    "monument", "mosque", "nature", "palace", "pub", "sauna", "science", "shrine", "souvenirs",
    "square", "synagogue", "temple", "tower", "walking", "wine", "zoo",
})
# fmt: on
CUISINE_TAGS = DISH_TAGS | REGIONAL_CUISINE_TAGS
TAGS = CUISINE_TAGS | FEATURE_TAGS | VENUE_TAGS

CHILD_TAGS = {
    "african": ("ethiopian", "moroccan"),
    "american": ("diner",),
    "art": ("gallery",),
    "asian": ("chinese", "indonesian", "japanese", "korean", "malaysian", "thai", "vietnamese"),
    "beer": ("pub",),
    "breakfast": ("brunch", "bagel"),
    "british": ("fish_and_chips",),
    "chinese": ("dim_sum",),
    "dessert": ("donut", "ice_cream"),
    "history": ("castle", "palace"),
    "italian": ("pasta",),
    "japanese": ("ramen", "sushi"),
    "latin_american": ("argentinian", "brazilian", "peruvian"),
    "live_music": ("jazz",),
    "mediterranean": ("greek",),
    "mexican": ("tacos",),
    "middle_eastern": ("lebanese",),
    "spanish": ("catalan",),
    "vegetarian": ("vegan",),
    "vietnamese": ("pho",),
    "view": ("rooftop",),
}
PARENT_TAGS = {child: parent for parent, children in CHILD_TAGS.items() for child in children}

FOOD_KEYWORDS = {
    "bagel": "bagel, bagels",
    "bakery": "bakery, boulangerie, padaria, pastelaria, panaderia, patisserie, backerei",
    "barbecue": "bbq, barbecue, churrascaria, churrasqueira, yakiniku, 焼肉",
    "brunch": "brunch",
    "burger": "burger, burgers, hamburgueria",
    "coffee": "coffee, espresso, roasters, ca phe, кофе, кофейня, 珈琲, コーヒー",
    "crepe": "crepe, crepes, creperie",
    "curry": "curry, カレー",
    "dim_sum": "dim sum",
    "diner": "diner",
    "dumplings": "dumpling, dumplings, gyoza, 餃子",
    "halal": "halal",
    "ice_cream": "ice cream, gelato, gelateria, gelataria",
    "indian": "tandoor, tandoori",
    "italian": "trattoria, osteria, ristorante",
    "japanese": "izakaya, 居酒屋",
    "kebab": "kebab, doner, shawarma",
    "kosher": "kosher",
    "noodles": "noodle, noodles, udon, soba, うどん, そば",
    "pho": "pho",
    "pizza": "pizza, pizzeria, pizzaria, пицца, ピザ",
    "ramen": "ramen, ラーメン, らーめん, 拉麺",
    "seafood": "seafood, oyster, lobster, marisqueira, hai san",
    "steak": "steak, steakhouse",
    "sushi": "sushi, omakase, суши, 寿司, 鮨, すし, 寿し",
    "tacos": "taco, tacos, taqueria",
    "tapas": "tapas",
    "thai": "thai",
    "vegan": "vegan",
    "vegetarian": "vegetarian",
}
DRINK_KEYWORDS = {
    "beer": "beer, brewery, brewing, taproom, cervejaria, biergarten",
    "cocktails": "cocktail, cocktails, speakeasy",
    "jazz": "jazz",
    "karaoke": "karaoke, カラオケ",
    "live_music": "fado, live music",
    "rooftop": "rooftop, roof, sky bar, skybar",
    "wine": "wine, enoteca, vinoteca",
}
TAG_BY_KEYWORD = {
    normalize_name(keyword): tag
    for tag, keywords in (FOOD_KEYWORDS | DRINK_KEYWORDS).items()
    for keyword in keywords.split(",")
}
KEYWORD_PATTERN = re.compile(f" ({'|'.join(TAG_BY_KEYWORD)})(?= |$)")
FOOD_AND_DRINK_CATEGORIES = (Category.RESTAURANT, Category.CAFE, Category.BAR, Category.NIGHTLIFE)
MUSEUM_PATTERNS_BY_TAG = {
    "art": re.compile(r" (art|arte|artes|arts|kunst\w*)\b"),
    "family_friendly": re.compile(r" (childrens?|dolls?|puppets?|toys?|transit|transport\w*)\b"),
    "science": re.compile(r" (natural history|planetarium|science)\b"),
}
BRIDGE_NAME_PATTERN = re.compile(r"^(pont|ponte|puente) | bridge$|brucke$")


def is_bridge_name(normalized_name: str) -> bool:
    return BRIDGE_NAME_PATTERN.search(normalized_name) is not None


def expand_tags(tags: Iterable[str], category: Category, search_name: str) -> list[str]:
    """Return `tags` plus those that the name implies ("Sushi Yasuda") and all their parents."""
    expanded_tags = set(tags)
    if category in FOOD_AND_DRINK_CATEGORIES:
        expanded_tags.update(TAG_BY_KEYWORD[word] for word in KEYWORD_PATTERN.findall(search_name))
    if category == Category.MUSEUM:
        expanded_tags.update(
            tag for tag, pattern in MUSEUM_PATTERNS_BY_TAG.items() if pattern.search(search_name)
        )
    if category == Category.CAFE and expanded_tags.isdisjoint(DISH_TAGS):
        expanded_tags.add("coffee")
    for tag in list(expanded_tags):
        while tag in PARENT_TAGS:
            tag = PARENT_TAGS[tag]
            expanded_tags.add(tag)
    return sorted(expanded_tags)
