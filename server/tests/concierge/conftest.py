from uuid import uuid4

import pytest

from roamlark.concierge.preload import preload_language_data
from roamlark.places.categories import Category


class Chat:
    """Sends messages as one signed-in user."""

    def __init__(self, client):
        self.client = client
        self.position = {"lat": 38.7115, "lng": -9.137}

    async def post_message(self, text, **fields):
        body = {"id": str(uuid4()), "text": text, "position": self.position} | fields
        return await self.client.post("/v1/chat/messages", json=body)

    async def get_reply(self, *texts, **fields):
        """Send each text, and return the reply to the last."""
        for text in texts:
            turn = (await self.post_message(text, **fields)).raise_for_status().json()
        return turn["reply"]

    async def get_card(self, *texts, **fields):
        [card] = (await self.get_reply(*texts, **fields))["cards"]
        return card

    async def get_place_names(self, *texts, **fields):
        return [place["name"] for place in (await self.get_card(*texts, **fields))["places"]]

    async def list_messages(self):
        return (await self.client.get("/v1/chat/messages")).json()["items"]

    async def get_usage(self):
        return (await self.client.get("/v1/chat/usage")).json()


@pytest.fixture
def create_chat():
    """Return a `Chat` whose user has consented to the app's AI provider."""

    preload_language_data()

    async def create(client):
        recipient = (await client.get("/v1/config")).json()["aiRecipient"]
        await client.post("/v1/consents", json={"recipient": recipient})
        return Chat(client)

    return create


@pytest.fixture
async def chat(create_chat, client):
    return await create_chat(client)


@pytest.fixture
async def sights(create_place):
    categories = [Category.MUSEUM, Category.PARK, Category.LANDMARK, Category.RESTAURANT] * 4
    for index, category in enumerate(categories):
        await create_place(
            name=f"Sight {index}", category=category, lat=38.71 + index / 1000, quality_score=0.8
        )
