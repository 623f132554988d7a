"""Sample Plans, with dates relative to the seeding date."""

from dataclasses import dataclass
from datetime import time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import Login, get_or_create_login_user
from roamlark.core.runtime import Runtime
from roamlark.places.cities import find_city
from roamlark.plans.guests import invite_guest
from roamlark.plans.invitations import answer_invitation
from roamlark.plans.items import NewItem
from roamlark.plans.models import ItemKind, Plan, Rsvp
from roamlark.plans.service import NewDay, create_plan
from roamlark.users.models import User


@dataclass(frozen=True)
class SampleStop:
    start: str
    slug: str
    duration_minutes: int
    note: str | None = None


@dataclass(frozen=True)
class SampleTrip:
    title: str
    city_name: str
    start_offset_days: int
    answers_by_guest_name: dict[str, Rsvp]
    stops_by_day_title: dict[str, list[SampleStop]]


# Each place opens on every weekday, so that the trips work on any seeding date.
SAMPLE_TRIPS = [
    SampleTrip(
        title="Lisbon with friends",
        city_name="Lisbon",
        start_offset_days=-1,
        answers_by_guest_name={
            "Amara": Rsvp.GOING,
            "Kenji": Rsvp.GOING,
            "Tiago": Rsvp.MAYBE,
            "Inês": Rsvp.INVITED,
        },
        stops_by_day_title={
            "Baixa": [
                SampleStop("14:00", "hotel-miradouro-das-andorinhas", 45, "Check in"),
                SampleStop("15:30", "praca-do-comercio", 45),
                SampleStop("16:30", "arco-da-rua-augusta", 45),
                SampleStop("19:30", "bacalhau-companhia-da-baixa", 90),
            ],
            "Alfama and the castle": [
                SampleStop("08:30", "cafe-andorinha", 45),
                SampleStop("10:00", "castelo-de-sao-jorge", 120),
                SampleStop("13:00", "caril-da-mouraria", 90),
                SampleStop("16:00", "miradouro-de-santa-luzia", 60),
                SampleStop("20:00", "taberna-do-arco-torto", 90, "Table for 4"),
                SampleStop("22:15", "terraco-azul", 90),
            ],
            "Along the river": [
                SampleStop("10:30", "padrao-dos-descobrimentos", 60),
                SampleStop("13:00", "horta-do-principe", 90),
                SampleStop("17:00", "velas-ao-poente", 120, "Bring a jacket for the boat"),
                SampleStop("20:30", "forno-da-atalaia", 90),
            ],
            "The Oceanário": [
                SampleStop("09:00", "nata-da-esquina-dourada", 30),
                SampleStop("10:30", "oceanario-de-lisboa", 120),
            ],
        },
    ),
    SampleTrip(
        title="A long weekend in Tokyo",
        city_name="Tokyo",
        start_offset_days=35,
        answers_by_guest_name={"Kenji": Rsvp.GOING},
        stops_by_day_title={
            "Asakusa": [
                SampleStop("10:00", "senso-ji", 90),
                SampleStop("15:00", "tokyo-skytree", 90),
                SampleStop("19:30", "sushi-hibari", 90),
            ],
            "Shibuya": [
                SampleStop("10:00", "meiji-jingu", 90),
                SampleStop("17:00", "shibuya-crossing", 30),
                SampleStop("19:00", "ramen-yofukashi", 60),
            ],
            "Ueno": [SampleStop("10:00", "ueno-park", 120)],
        },
    ),
    SampleTrip(
        title="Two days in Paris",
        city_name="Paris",
        start_offset_days=-60,
        answers_by_guest_name={"Amara": Rsvp.GOING},
        stops_by_day_title={
            "Île de la Cité": [
                SampleStop("10:00", "notre-dame-de-paris", 60),
                SampleStop("11:30", "sainte-chapelle", 45),
                SampleStop("19:30", "le-merle-bavard", 120),
            ],
            "Views": [
                SampleStop("10:00", "sacre-coeur", 60),
                SampleStop("18:00", "eiffel-tower", 120),
            ],
        },
    ),
]


async def seed_plans(runtime: Runtime, user: User) -> None:
    """Give `user` sample plans. A repeated call changes nothing."""
    async with runtime.open_transaction() as db:
        if await db.scalar(select(exists().where(Plan.owner_id == user.id))):
            return
        for trip in SAMPLE_TRIPS:
            plan = await _create_trip(db, runtime, user, trip)
            for name, rsvp in trip.answers_by_guest_name.items():
                await _add_guest(db, runtime, plan, name, rsvp)


async def _create_trip(db: AsyncSession, runtime: Runtime, user: User, trip: SampleTrip) -> Plan:
    today = runtime.clock.now().astimezone(ZoneInfo(user.time_zone)).date()
    days = [
        NewDay(find_city(trip.city_name), [_build_item(trip, stop) for stop in stops], title)
        for title, stops in trip.stops_by_day_title.items()
    ]
    return await create_plan(
        db,
        runtime,
        plan_id=uuid4(),
        owner=user,
        title=trip.title,
        start_date=today + timedelta(days=trip.start_offset_days),
        days=days,
    )


def _build_item(trip: SampleTrip, stop: SampleStop) -> NewItem:
    return NewItem(
        ItemKind.PLACE,
        place_id=f"sample-{trip.city_name.lower()}-{stop.slug}",
        time=time.fromisoformat(stop.start),
        duration_minutes=stop.duration_minutes,
        note=stop.note,
    )


async def _add_guest(db: AsyncSession, runtime: Runtime, plan: Plan, name: str, rsvp: Rsvp) -> None:
    if rsvp == Rsvp.INVITED:
        await invite_guest(db, runtime, plan=plan, guest_id=uuid4(), name=name)
        return
    login = Login(email=f"{name.lower()}@example.com", display_name=name)
    guest_user = await get_or_create_login_user(db, runtime, login)
    await answer_invitation(
        db, runtime, token=plan.share_token, user=guest_user, rsvp=rsvp, guest_id=None
    )
