"""Chooses the analyses that answer a message."""

from dataclasses import dataclass, replace

from plainstake.assistant.analyses.requests import AnalysisRequest, Intent
from plainstake.assistant.analyses.results import AnalysisResult
from plainstake.assistant.understanding import clarification, follow_ups
from plainstake.assistant.understanding.abbreviations import expand_abbreviations
from plainstake.assistant.understanding.accounts import list_account_ids
from plainstake.assistant.understanding.classifier import IntentClassifier
from plainstake.assistant.understanding.follow_ups import Antecedent
from plainstake.assistant.understanding.mentions import Mentions, find_mentions
from plainstake.assistant.understanding.requests import GENERAL_INTENTS, TIMELESS_INTENTS, build_request
from plainstake.assistant.understanding.splitting import (
    MAX_QUESTION_COUNT,
    TOPIC_SEPARATOR_PATTERN,
    split_periods,
    split_questions,
    split_topics,
)
from plainstake.assistant.understanding.unknown_names import ask_about_unknown_name, capitalize_name, find_unknown_name
from plainstake.assistant.understanding.vocabulary import UserVocabulary

MIN_TOPIC_SCORE = 0.5
# The intents that a noun can name, as in "my dividends and fees".
TOPIC_INTENTS = frozenset(
    {
        *(Intent.PERFORMANCE, Intent.CONCENTRATION, Intent.RISK, Intent.ANALYST_VIEW, Intent.EARNINGS),
        *(Intent.DIVIDENDS, Intent.GOAL_PROGRESS, Intent.BASKET_STATUS, Intent.ACTIVITY_HISTORY),
        *(Intent.PORTFOLIO_SUMMARY, Intent.DAILY_MOVERS),
    }
)
# The intents whose answers name the account that they cover.
PER_ACCOUNT_INTENTS = frozenset(
    {
        *(Intent.PORTFOLIO_SUMMARY, Intent.PERFORMANCE, Intent.CONCENTRATION, Intent.RISK, Intent.DAILY_MOVERS),
        *(Intent.DIVIDENDS, Intent.ACTIVITY_HISTORY),
    }
)

# An analysis to run, or the clarifying question to show in its place.
Interpretation = AnalysisRequest | AnalysisResult


@dataclass(frozen=True)
class Interpreter:
    classifier: IntentClassifier
    vocabulary: UserVocabulary

    def interpret_message(self, text: str, antecedent: Antecedent | None) -> list[Interpretation]:
        """Return one interpretation for each thing that text asks."""
        text = expand_abbreviations(text)
        questions = [question for clause in split_questions(text) for question in self._split_by_period(clause)]
        requests = self._interpret_separately(questions, antecedent) if len(questions) > 1 else []
        requests = requests or self._interpret_topics(text)
        if requests:
            return [*requests]
        return self._repeat_for_each_account(self.interpret_question(text, antecedent))

    def interpret_question(self, text: str, antecedent: Antecedent | None) -> Interpretation:
        mentions = find_mentions(text, self.vocabulary)
        if antecedent:
            mentions = self._resolve_references(mentions, antecedent)
        if name := find_unknown_name(mentions, self.classifier):
            capitalized_mentions = find_mentions(capitalize_name(mentions.text, name), self.vocabulary)
            if not capitalized_mentions.symbols:
                return ask_about_unknown_name(name, mentions, self.classifier)
            mentions = capitalized_mentions
        interpretation = self._classify(mentions, antecedent)
        needs_account = isinstance(interpretation, AnalysisRequest) and interpretation.intent not in GENERAL_INTENTS
        if needs_account and mentions.has_unresolved_account:
            return clarification.ask_for_account(mentions, self.vocabulary)
        return interpretation

    def _split_by_period(self, text: str) -> list[str]:
        """Return one question per listed period, unless the intent takes none: "buy 5 shares today and tomorrow"."""
        questions = split_periods(text, self.vocabulary.today)
        if len(questions) == 1:
            return questions
        prediction = self.classifier.predict_intent(find_mentions(questions[0], self.vocabulary).masked_text)
        return [text] if prediction.intent in TIMELESS_INTENTS else questions

    def _repeat_for_each_account(self, request: Interpretation) -> list[Interpretation]:
        """Return one request per account for "is my Roth doing better than my joint account"."""
        if not isinstance(request, AnalysisRequest) or request.intent not in PER_ACCOUNT_INTENTS:
            return [request]
        account_ids = list_account_ids(request.text, self.vocabulary.accounts)[:MAX_QUESTION_COUNT]
        return [replace(request, account_id=account_id) for account_id in account_ids] or [request]

    def _interpret_separately(self, questions: list[str], antecedent: Antecedent | None) -> list[AnalysisRequest]:
        """Return no requests unless every question is understood on its own."""
        requests: list[AnalysisRequest] = []
        for question in questions:
            request = self.interpret_question(question, antecedent)
            if not isinstance(request, AnalysisRequest) or request.intent == Intent.UNSUPPORTED:
                return []
            requests.append(request)
            antecedent = Antecedent(request, request.symbols)
        # A message creates one alert at most. The alert parser asks for confirmation of a text that names two.
        alert_count = sum(request.intent == Intent.CREATE_ALERT for request in requests)
        return requests if alert_count <= 1 else []

    def _interpret_topics(self, text: str) -> list[AnalysisRequest]:
        """Return two requests for "the price target and earnings date for NVDA", and none for a single topic."""
        if not TOPIC_SEPARATOR_PATTERN.search(text):
            return []
        mentions = find_mentions(text, self.vocabulary)
        if mentions.has_unresolved_account or find_unknown_name(mentions, self.classifier):
            return []
        predictions = [self.classifier.predict_intent(topic) for topic in split_topics(mentions.masked_text)]
        intents = dict.fromkeys(prediction.intent for prediction in predictions if prediction.score >= MIN_TOPIC_SCORE)
        if len(intents) < 2 or not TOPIC_INTENTS.issuperset(intents):
            return []
        return [build_request(intent, mentions) for intent in intents]

    def _classify(self, mentions: Mentions, antecedent: Antecedent | None) -> Interpretation:
        if antecedent and follow_ups.is_fragment(mentions, antecedent):
            return follow_ups.continue_request(antecedent.request, mentions)
        prediction = self.classifier.predict_intent(mentions.masked_text)
        if antecedent and follow_ups.is_another_detail(mentions, prediction, antecedent):
            return follow_ups.continue_request(antecedent.request, mentions)
        if not prediction.is_confident:
            return clarification.ask_for_intent(mentions, prediction.intents)
        request = build_request(prediction.intent, mentions)
        return self._inherit_subject(request, mentions, antecedent) if antecedent else request

    def _resolve_references(self, mentions: Mentions, antecedent: Antecedent) -> Mentions:
        resolved_text = follow_ups.resolve_references(mentions, antecedent)
        if resolved_text == mentions.text:
            return mentions
        # "What does it mean?" is not about the symbol.
        prediction = self.classifier.predict_intent(mentions.masked_text)
        is_definition = prediction.is_confident and prediction.intent == Intent.DEFINITION
        return mentions if is_definition else find_mentions(resolved_text, self.vocabulary)

    def _inherit_subject(self, request: AnalysisRequest, mentions: Mentions, antecedent: Antecedent) -> AnalysisRequest:
        """Apply a question such as "and the dividend?" or "should I sell?" to the holding under discussion."""
        # An unknown word can be the name of a company that is not in the catalog.
        has_unknown_word = bool(self.classifier.list_unknown_words(mentions.masked_text))
        if has_unknown_word or not follow_ups.is_subject_omitted(mentions, request.intent):
            return request
        return replace(request, symbols=antecedent.symbols, holding_reference=antecedent.request.holding_reference)
