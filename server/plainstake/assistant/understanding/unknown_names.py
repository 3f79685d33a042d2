"""Notices a company that is not in the catalog, so that its question is not answered for the whole portfolio."""

import re

from plainstake.assistant.analyses.requests import Intent
from plainstake.assistant.analyses.results import AnalysisResult
from plainstake.assistant.understanding.clarification import SYMBOL_QUESTIONS, ask_for_instrument
from plainstake.assistant.understanding.classifier import IntentClassifier
from plainstake.assistant.understanding.features import list_word_pairs
from plainstake.assistant.understanding.follow_ups import MIN_OFF_TOPIC_SCORE
from plainstake.assistant.understanding.mentions import SYMBOL_PLACEHOLDER, Mentions
from plainstake.assistant.understanding.requests import SUBJECT_REQUIRING_INTENTS, TRADE_INTENTS
from plainstake.market_data.search import search_instruments

SUGGESTION_COUNT = 2
MAX_NAME_LENGTH = 40
MIN_SYMBOL_PROBABILITY = 0.7
CASHTAG_PATTERN = re.compile(r"\$[A-Za-z]{1,5}\b")
PROPER_NAME_PATTERN = re.compile(r"(?<=[\w,] )[A-Z][A-Za-z]+(?: [A-Z][A-Za-z]+){0,2}\b|^[A-Z]{3,5}\b")
# A lower-case word is taken for a company only in these, and only in a context that is typical of a symbol.
COMPANY_INTENTS = SUBJECT_REQUIRING_INTENTS | {Intent.EARNINGS, Intent.DIVIDENDS, Intent.DAILY_MOVERS, Intent.RISK}
# Names of listed companies that are also ordinary words, which the examples can contain in their ordinary meaning.
AMBIGUOUS_NAMES_TEXT = (
    "affirm apples ball block box carnival chewy compass corning delta discover gap lemonade match progressive root "
    "shell snap southern square target toast travelers united unity upstart zoom"
)
AMBIGUOUS_NAMES = frozenset(AMBIGUOUS_NAMES_TEXT.split())


def find_unknown_name(mentions: Mentions, classifier: IntentClassifier) -> str | None:
    """Return the word or phrase that stands for a company, in a question that matched no symbol."""
    text = mentions.masked_text
    name = None if mentions.has_subject else _find_candidate(text, classifier)
    # A name that is missing from remaining_text is part of the period, as "yrs" is.
    if name is None or name.lower() not in mentions.remaining_text:
        return None
    intent = classifier.predict_intent(_mask_name(text, name)).intent
    return name if intent in (COMPANY_INTENTS if name.islower() else SYMBOL_QUESTIONS) else None


def capitalize_name(text: str, name: str) -> str:
    """The symbol finder matches a name that is also an ordinary word only with a capital letter."""
    return _replace_name(text, name, name.title())


def ask_about_unknown_name(name: str, mentions: Mentions, classifier: IntentClassifier) -> AnalysisResult:
    intent = classifier.predict_intent(_mask_name(mentions.masked_text, name)).intent
    similar_instruments = search_instruments(name.lstrip("$"), limit=SUGGESTION_COUNT)
    return ask_for_instrument(name, intent, [instrument.symbol for instrument in similar_instruments])


def _find_candidate(text: str, classifier: IntentClassifier) -> str | None:
    if cashtag := CASHTAG_PATTERN.search(text):
        return cashtag[0].upper()
    names = [name for name in PROPER_NAME_PATTERN.findall(text) if classifier.list_unknown_words(name)]
    names += [word for word in _list_unusual_words(text, classifier) if _is_in_symbol_context(text, word, classifier)]
    if not names or len(names[0]) > MAX_NAME_LENGTH:
        return None
    return None if _is_general_question(text, names[0], classifier) else names[0]


def _is_general_question(text: str, name: str, classifier: IntentClassifier) -> bool:
    """True for "what is contango" and "who won the oscars", and False for "should I buy chipotle"."""
    prediction = classifier.predict_intent(text)
    if prediction.intent == Intent.DEFINITION:
        is_possessive = f"{name}'s".lower() in text.lower()
        return prediction.score > 0 and not is_possessive
    if prediction.intent != Intent.UNSUPPORTED or prediction.score < MIN_OFF_TOPIC_SCORE:
        return False
    return classifier.predict_intent(_mask_name(text, name)).intent not in {*TRADE_INTENTS, Intent.ANALYST_VIEW}


def _list_unusual_words(text: str, classifier: IntentClassifier) -> list[str]:
    """Return the only unknown word, and each ambiguous name outside a phrase of the examples such as "on target"."""
    unknown_words = classifier.list_unknown_words(text)
    ambiguous_names = [
        word
        for previous_word, word in list_word_pairs(text)
        if word in AMBIGUOUS_NAMES and (previous_word, word) not in classifier.word_pairs
    ]
    return [*unknown_words, *ambiguous_names] if len(unknown_words) == 1 else ambiguous_names


def _is_in_symbol_context(text: str, word: str, classifier: IntentClassifier) -> bool:
    return classifier.symbol_context_model.predict_symbol_probability(text, word) >= MIN_SYMBOL_PROBABILITY


def _mask_name(text: str, name: str) -> str:
    return _replace_name(text, name, SYMBOL_PLACEHOLDER)


def _replace_name(text: str, name: str, replacement: str) -> str:
    return re.sub(rf"(?<!\w){re.escape(name)}\b", replacement, text, flags=re.IGNORECASE)
