"""Finds which of the user's goals or baskets a question names."""

import re
from collections.abc import Sequence
from typing import Protocol, TypeVar

# Words are compared by this many leading letters, so that "retire" names "Retirement".
STEM_LENGTH = 5
IGNORED_WORDS = frozenset({"my", "the", "a", "an", "and", "of", "for", "to", "in", "on", "goal", "fund", "basket", "s"})


class NamedItem(Protocol):
    @property
    def name(self) -> str: ...


ItemT = TypeVar("ItemT", bound=NamedItem)


def select_named_items(text: str, items: Sequence[ItemT]) -> list[ItemT]:
    """Return the items whose name shares the most words with text, or none where no name shares any."""
    text_stems = _list_stems(text)
    scores = [len(text_stems & _list_stems(item.name)) for item in items]
    return [item for item, score in zip(items, scores, strict=True) if score and score == max(scores)]


def _list_stems(text: str) -> set[str]:
    return {word[:STEM_LENGTH] for word in re.findall(r"\w+", text.casefold()) if word not in IGNORED_WORDS}
