"""Place categories and the defaults that follow from them."""

from enum import StrEnum
from typing import NamedTuple


class Category(StrEnum):
    RESTAURANT = "restaurant"
    CAFE = "cafe"
    BAR = "bar"
    NIGHTLIFE = "nightlife"
    MUSEUM = "museum"
    LANDMARK = "landmark"
    VIEWPOINT = "viewpoint"
    PARK = "park"
    BEACH = "beach"
    WORSHIP = "worship"
    THEATRE = "theatre"
    CINEMA = "cinema"
    SHOPPING = "shopping"
    MARKET = "market"
    SPORTS = "sports"
    THEME_PARK = "theme_park"
    SPA = "spa"
    TOUR = "tour"
    DRIVER = "driver"
    HOTEL = "hotel"
    STATION = "station"
    PHARMACY = "pharmacy"


class CategoryGroup(StrEnum):
    """The Map's filter chips."""

    FOOD = "food"
    CAFES = "cafes"
    SIGHTS = "sights"
    NIGHTLIFE = "nightlife"
    OUTDOORS = "outdoors"
    ACTIVITIES = "activities"
    SHOPPING = "shopping"
    SPAS = "spas"
    HOTELS = "hotels"
    ESSENTIALS = "essentials"


CATEGORIES_BY_GROUP: dict[CategoryGroup, tuple[Category, ...]] = {
    CategoryGroup.FOOD: (Category.RESTAURANT,),
    CategoryGroup.CAFES: (Category.CAFE,),
    CategoryGroup.SIGHTS: (
        Category.MUSEUM,
        Category.LANDMARK,
        Category.VIEWPOINT,
        Category.WORSHIP,
    ),
    CategoryGroup.NIGHTLIFE: (Category.BAR, Category.NIGHTLIFE),
    CategoryGroup.OUTDOORS: (Category.PARK, Category.BEACH),
    CategoryGroup.ACTIVITIES: (
        Category.TOUR,
        Category.THEATRE,
        Category.CINEMA,
        Category.SPORTS,
        Category.THEME_PARK,
    ),
    CategoryGroup.SHOPPING: (Category.SHOPPING, Category.MARKET),
    CategoryGroup.SPAS: (Category.SPA,),
    CategoryGroup.HOTELS: (Category.HOTEL,),
    CategoryGroup.ESSENTIALS: (Category.STATION, Category.DRIVER, Category.PHARMACY),
}

SIGHT_CATEGORIES = (
    *CATEGORIES_BY_GROUP[CategoryGroup.SIGHTS],
    *CATEGORIES_BY_GROUP[CategoryGroup.OUTDOORS],
    Category.THEME_PARK,
)


class CategoryDefaults(NamedTuple):
    kind: str
    visit_minutes: int
    is_indoor: bool | None


CATEGORY_DEFAULTS = {
    Category.RESTAURANT: CategoryDefaults("Restaurant", 75, True),
    Category.CAFE: CategoryDefaults("Café", 35, True),
    Category.BAR: CategoryDefaults("Bar", 60, True),
    Category.NIGHTLIFE: CategoryDefaults("Nightlife", 120, True),
    Category.MUSEUM: CategoryDefaults("Museum", 90, True),
    Category.LANDMARK: CategoryDefaults("Landmark", 45, None),
    Category.VIEWPOINT: CategoryDefaults("Viewpoint", 25, False),
    Category.PARK: CategoryDefaults("Park", 45, False),
    Category.BEACH: CategoryDefaults("Beach", 120, False),
    Category.WORSHIP: CategoryDefaults("Place of worship", 35, True),
    Category.THEATRE: CategoryDefaults("Theatre", 135, True),
    Category.CINEMA: CategoryDefaults("Cinema", 135, True),
    Category.SHOPPING: CategoryDefaults("Shop", 45, True),
    Category.MARKET: CategoryDefaults("Market", 50, None),
    Category.SPORTS: CategoryDefaults("Sports", 90, None),
    Category.THEME_PARK: CategoryDefaults("Theme park", 180, False),
    Category.SPA: CategoryDefaults("Spa", 90, True),
    Category.TOUR: CategoryDefaults("Tour", 120, None),
    Category.DRIVER: CategoryDefaults("Driver", 30, None),
    Category.HOTEL: CategoryDefaults("Hotel", 30, True),
    Category.STATION: CategoryDefaults("Station", 15, None),
    Category.PHARMACY: CategoryDefaults("Pharmacy", 10, True),
}
