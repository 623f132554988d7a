"""What each link shows in a browser. Only catalogue data is public, so no code is looked up."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from roamlark.app_links.hours_rows import HoursRow, list_hours_rows
from roamlark.core.short_codes import normalize_short_code
from roamlark.games.models import ROOM_CODE_LENGTH
from roamlark.pages.artwork import get_category_scene
from roamlark.places.models import Place, PlaceState
from roamlark.places.prices import format_price
from roamlark.places.sources import SOURCE_CREDITS, PlaceSource
from roamlark.users.service import REFERRAL_CODE_LENGTH


@dataclass(frozen=True)
class LinkPage:
    app_path: str
    """The text after `roamlark://` in the link that opens the app."""
    title: str
    description: str
    scene: str
    address: str | None = None
    hours: Sequence[HoursRow] = ()
    code: str | None = None
    footnote: str | None = None
    attribution: str | None = None


def build_screen_page(app_path: str) -> LinkPage:
    return LinkPage(
        app_path=app_path,
        title="This opens in Roamlark",
        description="Ask for a table, a ride, an eSIM or a whole trip, and Roamlark plans it.",
        scene="viewpoint",
    )


def build_place_page(place: Place, now: datetime) -> LinkPage:
    sources = map(PlaceSource, [place.source, *place.merged_sources])
    price = format_price(place) or "Price not listed"
    is_closed = place.state is PlaceState.CLOSED
    facts = ["Permanently closed" if is_closed else price, place.kind, place.district]
    return LinkPage(
        app_path=f"places/{place.id}",
        title=place.name,
        description=" · ".join(filter(None, facts)),
        scene=get_category_scene(place.category),
        address=place.address,
        hours=list_hours_rows(place, now),
        footnote="Confirm hours and prices with the business.",
        attribution=" · ".join(SOURCE_CREDITS[source].attribution for source in sources),
    )


def build_room_page(code_text: str) -> LinkPage | None:
    """Return None if `code_text` cannot be a room code."""
    code = normalize_short_code(code_text)
    if len(code) != ROOM_CODE_LENGTH:
        return None
    return LinkPage(
        app_path=f"rooms/{code}",
        title="There’s a seat for you",
        description="A friend has invited you to a game on Roamlark.",
        scene="cafe",
        code=code,
        footnote="New to Roamlark? Install it, open Games and join with this code.",
    )


def build_referral_page(code_text: str) -> LinkPage | None:
    """Return None if `code_text` cannot be a referral code."""
    code = normalize_short_code(code_text)
    if len(code) != REFERRAL_CODE_LENGTH:
        return None
    return LinkPage(
        app_path=f"referrals/{code}",
        title="Come travelling",
        description="A friend has invited you to Roamlark, the concierge that plans your trips.",
        scene="beach",
        code=code,
        footnote="Enter this invite code when you sign up, and your friend earns Stars.",
    )
