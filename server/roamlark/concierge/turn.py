from roamlark.adapters.ai import Conversation
from roamlark.concierge.models import Message, MessageRole, MessageStatus
from roamlark.concierge.schemas import MessageCreate
from roamlark.core.runtime import Runtime
from roamlark.users.models import User


async def generate_reply(runtime: Runtime, *, user: User, message: MessageCreate) -> Message:
    conversation = Conversation(message.text, runtime.clock.now(), None, tools=[], history=[])
    completion = await runtime.adapters.ai_provider.complete(conversation)
    return Message(
        user_id=user.id,
        reply_to_id=message.id,
        role=MessageRole.ASSISTANT,
        status=MessageStatus.SENT,
        text=completion.text,
        suggestions=completion.suggestions,
        created_at=runtime.clock.now(),
    )
