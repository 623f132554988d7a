"""Runs the parsing steps in order, and splits a message that holds several requests."""

from collections.abc import Iterator, Sequence
from datetime import date
from itertools import islice
from typing import NamedTuple

from roamlark.concierge.understanding import quantities
from roamlark.concierge.understanding.dates import DateContext
from roamlark.concierge.understanding.intents import Intent, classify_intent
from roamlark.concierge.understanding.place_details import extract_place_details
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.routes import extract_route
from roamlark.concierge.understanding.timing import extract_timing
from roamlark.concierge.understanding.trips import extract_elliptic_durations, extract_trip_details
from roamlark.concierge.understanding.utterance import Utterance, contains_phrase

MAX_REQUEST_COUNT = 3
MAX_SEPARATOR_COUNT = 6
MAX_SPLIT_TEXT_LENGTH = 400
PLACE_INTENTS = {Intent.FIND_PLACES, Intent.BOOK_TABLE}


class Split(NamedTuple):
    first_text: str
    separator: str
    second_text: str


def parse_message(text: str, today: date) -> list[ParsedRequest]:
    requests = [parse_request(text, today)]
    while len(requests) < MAX_REQUEST_COUNT and (parts := _split_request(requests[-1], today)):
        requests[-1:] = parts
    return requests


def parse_request(text: str, today: date, trip_dates: Sequence[date] = ()) -> ParsedRequest:
    dates = DateContext(today, trip_dates)
    utterance = Utterance(text)
    utterance.discard_phrase("aside")
    data_amount = utterance.consume_phrase("data_amount")
    money_amount = quantities.extract_money_amount(utterance)
    durations = _extract_durations(utterance)
    timing = extract_timing(utterance, dates)
    party_change = quantities.extract_party_change(utterance)
    party_size = quantities.extract_party_size(utterance)
    bare_number = quantities.extract_bare_number(utterance)
    utterance.consume_all("applied_change")
    return ParsedRequest(
        utterance=utterance,
        timing=timing,
        party_size=party_size,
        party_change=party_change,
        bare_number=bare_number,
        money_amount=money_amount,
        data_gb=float(data_amount["amount"]) if data_amount else None,
        place=extract_place_details(utterance.copy()),
        route=extract_route(utterance.copy()),
        trip=extract_trip_details(utterance.copy(), durations),
    )


def split_clauses(utterance: Utterance) -> list[str]:
    """Return the clauses of a run-on message as the user typed them."""
    if len(utterance.text) > MAX_SPLIT_TEXT_LENGTH:
        return []
    separators = utterance.restore().consume_all("clause_separator")[:MAX_SEPARATOR_COUNT]
    spans = [utterance.get_source_span(separator.span()) for separator in separators]
    starts = [0, *(end for _, end in spans)]
    ends = [*(start for start, _ in spans), len(utterance.text)]
    clauses = (utterance.text[start:end].strip() for start, end in zip(starts, ends, strict=True))
    return [clause for clause in clauses if clause] if separators else []


def _extract_durations(utterance: Utterance) -> list[quantities.Duration]:
    durations = quantities.extract_durations(utterance)
    if not durations and (match := utterance.find_match("single_day_request")):
        return [quantities.Duration(day_count=1, is_in_nights=False, span=match.span())]
    if durations:
        durations += extract_elliptic_durations(utterance, offset=durations[0].span[1])
        return sorted(durations, key=lambda duration: duration.span)
    if utterance.contains("stay_split"):
        return extract_elliptic_durations(utterance, offset=0)
    # "Rome in 3 days" is a length, but "dinner in 3 days" is a date.
    if utterance.contains_any("meal", "booking_verb", "table_request", "ride_request"):
        return []
    return quantities.extract_durations(utterance, phrase_name="duration_within")


def iterate_splits(utterance: Utterance) -> Iterator[Split]:
    """Yield each way to cut a message in two at a word or mark that can separate requests."""
    if len(utterance.text) > MAX_SPLIT_TEXT_LENGTH:
        return
    for separator in islice(utterance.find_matches("request_separator"), MAX_SEPARATOR_COUNT):
        start, end = utterance.get_source_span(separator.span())
        yield Split(utterance.text[:start], separator[0], utterance.text[end:])


def _split_request(request: ParsedRequest, today: date) -> list[ParsedRequest]:
    """Return two requests if a separator in `request` has a complete one on each side."""
    for split in iterate_splits(request.utterance):
        first = parse_request(split.first_text, today)
        if classify_intent(first) is None or first.utterance.contains("narrative"):
            continue
        second = parse_request(split.second_text, today)
        if _are_separate_requests(first, second, split.separator):
            return [first, second]
    return []


def _are_separate_requests(first: ParsedRequest, second: ParsedRequest, separator: str) -> bool:
    first_intent, second_intent = classify_intent(first), classify_intent(second)
    intents = {first_intent, second_intent}
    is_sequence = contains_phrase(separator, "sequence_word")
    if second_intent is None or not (is_sequence or second.utterance.contains("request_opening")):
        return False
    is_punctuation = separator in (",", ".")
    if intents <= PLACE_INTENTS:
        are_both_timed = first.timing.is_stated and second.timing.is_stated
        is_later = is_sequence or are_both_timed or second.utterance.contains("sequence_word")
        is_other_kind = first.place.list_categories()[:1] != second.place.list_categories()[:1]
        return is_later and is_other_kind and (are_both_timed or not is_punctuation)
    if Intent.FIND_PLACES in intents:
        # Places are usually the interests of a trip, or the destination of a ride.
        return Intent.PLAN_TRIP not in intents and not is_punctuation
    if first_intent == Intent.PLAN_TRIP and not first.utterance.contains("trip_request"):
        # "I'm flying to Brazil for two weeks" only says where the eSIM or the ride is needed.
        is_background = first.utterance.contains("personal_statement") or is_punctuation
        return not is_background and first_intent != second_intent
    return first_intent != second_intent and not second.utterance.contains("existing_booking")
