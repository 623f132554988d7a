from roamlark.analytics.models import EventName
from roamlark.core.schemas import RequestModel


class EventCreate(RequestModel):
    name: EventName
