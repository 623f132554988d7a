from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from roamlark.core.geometry import Latitude, Longitude
from roamlark.core.schemas import RequestModel, ResponseModel
from roamlark.places.schemas import CityRead, PlaceId
from roamlark.stars.ledger import STAGE_THRESHOLDS
from roamlark.stars.models import ReceiptStatus, RejectionReason, StarEventKind
from roamlark.users.schemas import Name

MAX_REFERRAL_INPUT_LENGTH = 20


class DevicePosition(RequestModel):
    lat: Latitude
    lng: Longitude
    accuracy_meters: Annotated[float, Field(ge=0, allow_inf_nan=False)]
    is_mocked: bool


class CheckInCreate(RequestModel):
    id: UUID
    place_id: PlaceId
    position: DevicePosition
    occurred_at: AwareDatetime


class CheckInRead(ResponseModel):
    points: int
    next_check_in_at: datetime


class CompanionUpdate(RequestModel):
    name: Name


class CompanionRead(ResponseModel):
    name: str
    stage: int
    celebrated_stage: int


class CelebrationCreate(RequestModel):
    stage: Annotated[int, Field(ge=1, le=len(STAGE_THRESHOLDS))]


class CelebrationRead(ResponseModel):
    is_granted: bool
    companion: CompanionRead


class PriceReportUpdate(RequestModel):
    price_level: Annotated[int, Field(ge=1, le=4)]


class StarEventRead(ResponseModel):
    """`subject_name` is the place or the referred user, and null once that user is deleted."""

    id: int
    kind: StarEventKind
    points: int
    subject_name: str | None
    created_at: datetime


class StarEventPage(ResponseModel):
    items: list[StarEventRead]
    next_cursor: int | None


class ReceiptRead(ResponseModel):
    id: UUID
    place_id: str
    place_name: str
    status: ReceiptStatus
    rejection_reason: RejectionReason | None
    is_in_review: bool
    created_at: datetime


class ReceiptPage(ResponseModel):
    items: list[ReceiptRead]
    next_cursor: UUID | None


class PassportStampRead(ResponseModel):
    city: CityRead
    first_visit_date: date


class StarRulesRead(ResponseModel):
    points: dict[StarEventKind, int]
    stage_thresholds: list[int]
    check_in_radius_meters: int
    max_accuracy_meters: int
    daily_referral_limit: int


class StarsRead(ResponseModel):
    balance: int
    companion: CompanionRead
    referral_code: str
    referral_url: str
    recent_events: list[StarEventRead]
    recent_receipts: list[ReceiptRead]
    stamps: list[PassportStampRead]
    rules: StarRulesRead


class PlaceRewardsRead(ResponseModel):
    """`next_check_in_at` is the place's next midnight if the user has checked in today."""

    next_check_in_at: datetime | None
    latest_receipt: ReceiptRead | None
    can_report_price: bool
    own_price_level: int | None
    price_symbol: str


class ReferralCodeRead(ResponseModel):
    is_valid: bool
