"""Rewrites common misspellings of `opening_hours` expressions into the strict grammar.

Each rewrite has one possible meaning. Anything ambiguous stays invalid, and so unknown.
"""

import re
import unicodedata
from collections.abc import Callable

WEEKDAY = "(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|SH)"
WEEKDAY_NAME = (
    r"(?i)(?<![a-z])(mon?|tu(?:es?)?|we(?:d|dnes)?|th(?:ur?s?)?|fri?|sa(?:t|tur)?|sun?)"
    r"(?:days?)?(?![a-z])\.?"
)
PLAIN_SPAN = "[0-9]{2}:[0-9]{2}-[0-9]{2}:[0-9]{2}"
PLAIN_RULE = f"({WEEKDAY}([-,]{WEEKDAY})* )?({PLAIN_SPAN}(,{PLAIN_SPAN})*|off)"
# Most expressions have this form, which no rewrite changes.
PLAIN_EXPRESSION_PATTERN = re.compile(f"{PLAIN_RULE}(; {PLAIN_RULE})*")


def _convert_to_24_hours(match: re.Match[str]) -> str:
    hour = int(match[1]) % 12 + (12 if match[3].lower() == "p" else 0)
    return f"{hour:02}:{match[2] or '00'}"


REWRITES: list[tuple[str, str | Callable[[re.Match[str]], str]]] = [
    # The specification makes a rule uncertain if it has a comment and no explicit state.
    (r'\b(open|closed|off|unknown) *"[^"]*"', r"\1"),
    (r' *"[^"]*"', " unknown"),
    (r"(?i) *[-–—~〜] *| to ", "-"),
    (r"(?i)^(open )?24 ?(h|hours)$", "24/7"),
    (r"(?i)\b(daily|every ?day)\b", "Mo-Su"),
    (WEEKDAY_NAME, lambda match: match[1][:2].title()),
    (r"(?i)(?<![\d:])(0?\d|1[0-2])(?:[:.](\d\d))? ?([ap])\.?m\b\.?", _convert_to_24_hours),
    (r"(?<![\d:])(\d:\d\d)", r"0\1"),
    (rf"({WEEKDAY}) *:? *(?=\d\d:)", r"\1 "),
    (rf"({WEEKDAY}) +\[", r"\1["),
    # The library reads "Sa, Su 10:00-18:00" as two rules, the first being all of Saturday.
    (rf"({WEEKDAY}) *[,&] *(?={WEEKDAY})", r"\1,"),
    (rf"(:\d\d),(?={WEEKDAY}[^;|]*\d:\d\d)", r"\1, "),
    (r" *;[; ]*", "; "),
]
COMPILED_REWRITES = [(re.compile(pattern), replacement) for pattern, replacement in REWRITES]


def normalize_expression(expression: str) -> str:
    if PLAIN_EXPRESSION_PATTERN.fullmatch(expression):
        return expression
    text = " ".join(unicodedata.normalize("NFKC", expression).split())
    for pattern, replacement in COMPILED_REWRITES:
        text = pattern.sub(replacement, text)
    return text.strip(" ;,")


def split_fallbacks(expression: str) -> list[str]:
    """Turn `A || B; C` into `A; C` and `B; C`, because `C` overrides both `A` and its fallback."""
    alternatives: list[str] = []
    for part in expression.split("||"):
        _, separator, later_rules = part.strip().partition(";")
        alternatives = [rules + separator + later_rules for rules in alternatives]
        alternatives.append(part.strip())
    return alternatives
