from pydantic import Field

from roamlark.core.schemas import RequestModel


class SubscriptionCreate(RequestModel):
    proof: str = Field(min_length=1, max_length=20_000)
