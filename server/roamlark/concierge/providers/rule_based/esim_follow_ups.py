"""Reads a message as a question about eSIMs, or as a change to the last offer."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest


def continue_esim(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> EsimQuery | Reply | None:
    """Return None unless `request` is certainly about an eSIM."""
    is_topic = isinstance(state.last_query, EsimQuery)
    names = ["esim_setup"] if intent or is_topic else []
    names += ["esim_balance", "esim_amount", "esim_hotspot"] if is_topic else ["esim_balance"]
    has_change = intent or request.party_size or request.timing.times or request.day_count
    if is_topic and not (state.problem or has_change):
        names += ["esim_calls", "esim_sharing", "esim_start", "confirmation", "esim_purchase"]
    name = next(filter(request.utterance.contains, names), None)
    if name in ("confirmation", "esim_purchase"):
        name = "buy_esim"
    return get_fixed_reply(name) if name else None
