"""Estimates from its neighbors whether an unknown word stands for a company: "why is zorbex down"."""

from collections import Counter
from collections.abc import Sequence

from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression
from sklearn.pipeline import make_pipeline

from plainstake.assistant.understanding.features import CLASSES_BY_WORD, split_words
from plainstake.assistant.understanding.mentions import SYMBOL_PLACEHOLDER

SYMBOL_WORD = SYMBOL_PLACEHOLDER.lower()
# A word that the examples use this rarely represents the ordinary words that they lack.
MAX_RARE_WORD_FREQUENCY = 3
REGULARIZATION = 1.0


class SymbolContextModel:
    """Learns to tell the contexts of the examples' symbols from the contexts of their rare words."""

    def __init__(self, texts: Sequence[str]) -> None:
        word_lists = [split_words(text) for text in texts]
        word_counts = Counter(word for words in word_lists for word in words)
        contexts, labels = [], []
        for words in word_lists:
            for index, word in enumerate(words):
                if word == SYMBOL_WORD or word_counts[word] <= MAX_RARE_WORD_FREQUENCY:
                    contexts.append(_describe_context(words, index))
                    labels.append(word == SYMBOL_WORD)
        self.model = make_pipeline(DictVectorizer(), LogisticRegression(C=REGULARIZATION)).fit(contexts, labels)

    def predict_symbol_probability(self, text: str, word: str) -> float:
        """Return the probability that a symbol stands at the first occurrence of word in text."""
        words = split_words(text)
        return float(self.model.predict_proba([_describe_context(words, words.index(word))])[0, 1])


def _describe_context(words: list[str], index: int) -> dict[str, str | list[str]]:
    second_previous, previous = ["<start>", "<start>", *words[:index]][-2:]
    following, second_following = [*words[index + 1 :], "<end>", "<end>"][:2]
    previous_class, following_class = (CLASSES_BY_WORD.get(word, word) for word in (previous, following))
    return {
        "previous": previous,
        "following": following,
        "previous_class": previous_class,
        "following_class": following_class,
        "previous_pair": f"{second_previous} {previous}",
        "following_pair": f"{following} {second_following}",
        "surrounding_classes": f"{previous_class} {following_class}",
        "other_words": words[:index] + words[index + 1 :],
    }
