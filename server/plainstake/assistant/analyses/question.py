"""Matches patterns against the user's words, to find the detail that a question asks for."""

import re
from collections.abc import Mapping
from functools import cached_property
from typing import TypeVar

from plainstake.assistant.analyses.requests import AnalysisRequest
from plainstake.market_data.symbol_finder import find_symbols

SYMBOL_MASK = "SYMBOL"
WHY_PATTERN = r"\b(why|y|how come|explain|reason)\b"

DetailT = TypeVar("DetailT", bound=str)


class QuestionMatcher:
    """Patterns ignore case and match only from the start of a word, so "gain" matches "gains" but not "again"."""

    def __init__(self, request: AnalysisRequest) -> None:
        self._request = request

    def find_detail(self, patterns: Mapping[DetailT, str]) -> DetailT | None:
        """Return the first key whose pattern matches the question, or else the question that it follows up."""
        for text in self._texts:
            for detail, pattern in patterns.items():
                if _is_match(pattern, text):
                    return detail
        return None

    def find_reply(self, replies_by_pattern: Mapping[str, str]) -> str | None:
        """Return the reply of the first pattern that matches."""
        return next((reply for pattern, reply in replies_by_pattern.items() if self.has_mention(pattern)), None)

    def has_mention(self, pattern: str) -> bool:
        return any(_is_match(pattern, text) for text in self._texts)

    @cached_property
    def _texts(self) -> list[str]:
        texts = [text for text in (self._request.text, self._request.previous_text) if text]
        if self._request.symbols:
            texts = [_mask_symbols(text) for text in texts]
        return [text.replace("’", "'") for text in texts]


def _is_match(pattern: str, text: str) -> bool:
    return re.search(rf"(?<![a-z])(?:{pattern})", text, re.IGNORECASE) is not None


def _mask_symbols(text: str) -> str:
    """Replace company names, so that "Costco" does not match a pattern for "cost"."""
    for match in reversed(find_symbols(text)):
        text = f"{text[: match.start]}{SYMBOL_MASK}{text[match.end :]}"
    return text
