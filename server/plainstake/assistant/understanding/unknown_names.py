"""Notices a company that is not in the catalog, so that its question is not answered for the whole portfolio."""

import re

from plainstake.assistant.analyses.requests import Intent
from plainstake.assistant.analyses.results import AnalysisResult
from plainstake.assistant.understanding.clarification import SYMBOL_QUESTIONS, ask_for_instrument
from plainstake.assistant.understanding.classifier import IntentClassifier
from plainstake.assistant.understanding.features import list_symbol_contexts
from plainstake.assistant.understanding.mentions import SYMBOL_PLACEHOLDER, Mentions
from plainstake.assistant.understanding.requests import GENERAL_INTENTS, SUBJECT_REQUIRING_INTENTS
from plainstake.market_data.search import search_instruments

SUGGESTION_COUNT = 2
MAX_NAME_LENGTH = 40
CASHTAG_PATTERN = re.compile(r"\$[A-Za-z]{1,5}\b")
PROPER_NAME_PATTERN = re.compile(r"(?<=[\w,] )[A-Z][A-Za-z]+(?: [A-Z][A-Za-z]+){0,2}\b|^[A-Z]{3,5}\b")
# A lower-case word is taken for a company only in these, and only where the examples have a symbol.
COMPANY_INTENTS = SUBJECT_REQUIRING_INTENTS | {Intent.EARNINGS, Intent.DIVIDENDS, Intent.DAILY_MOVERS, Intent.RISK}
# After "a" or "my" and at the start of a question almost any word fits, so there one of these must follow it.
COMPANY_NOUNS = frozenset({"stock", "shares", "earnings", "dividend", "price"})


def ask_about_unknown_name(mentions: Mentions, classifier: IntentClassifier) -> AnalysisResult | None:
    text = mentions.masked_text
    name = None if mentions.has_subject else _find_unknown_name(text, classifier)
    # A name that is missing from remaining_text is part of the period, as "yrs" is.
    if name is None or name.lower() not in mentions.remaining_text:
        return None
    intent = classifier.predict_intent(_mask_name(text, name)).intent
    if intent not in (COMPANY_INTENTS if name.islower() else SYMBOL_QUESTIONS):
        return None
    similar_instruments = search_instruments(name.lstrip("$"), limit=SUGGESTION_COUNT)
    return ask_for_instrument(name, intent, [instrument.symbol for instrument in similar_instruments])


def _find_unknown_name(text: str, classifier: IntentClassifier) -> str | None:
    if cashtag := CASHTAG_PATTERN.search(text):
        return cashtag[0].upper()
    unknown_words = classifier.list_unknown_words(text)
    names = [name for name in PROPER_NAME_PATTERN.findall(text) if classifier.list_unknown_words(name)]
    if len(unknown_words) == 1 and _is_in_symbol_context(text, unknown_words[0], classifier):
        names += unknown_words
    if not names or len(names[0]) > MAX_NAME_LENGTH:
        return None
    prediction = classifier.predict_intent(text)
    return None if prediction.intent in GENERAL_INTENTS and prediction.score > 0 else names[0]


def _is_in_symbol_context(text: str, word: str, classifier: IntentClassifier) -> bool:
    known_contexts = classifier.symbol_contexts.intersection(list_symbol_contexts(_mask_name(text, word)))
    return any(before not in ("a", "my", "<start>") or after in COMPANY_NOUNS for before, after in known_contexts)


def _mask_name(text: str, name: str) -> str:
    return re.sub(rf"(?<!\w){re.escape(name)}\b", SYMBOL_PLACEHOLDER, text, flags=re.IGNORECASE)
