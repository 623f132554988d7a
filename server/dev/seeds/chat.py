from uuid import uuid5

from roamlark.concierge.models import Message
from roamlark.concierge.schemas import MessageCreate
from roamlark.concierge.service import send_message
from roamlark.consents.service import grant_consent
from roamlark.core.runtime import Runtime
from roamlark.users.models import User

SAMPLE_MESSAGES = (
    "Free things to see in Lisbon",
    "Is the second one open on Sunday?",
    "Dinner for four tomorrow, somewhere with a view",
)


async def seed_chat(runtime: Runtime, user: User) -> None:
    """Give `user` consent and a short history. A repeated call changes nothing."""
    # Seeding must neither call nor consent to an outside AI service.
    if runtime.settings.ai_base_url:
        return
    messages = [MessageCreate(id=uuid5(user.id, text), text=text) for text in SAMPLE_MESSAGES]
    async with runtime.open_transaction() as db:
        if await db.get(Message, messages[0].id):
            return
        recipient = runtime.adapters.ai_provider.recipient
        await grant_consent(db, runtime, user_id=user.id, recipient=recipient)
    for message in messages:
        async with runtime.open_transaction() as db:
            await send_message(db, runtime, user_id=user.id, body=message)
