"""Reduces the many spellings of a phrase to one, so that the grammars match few patterns."""

import re
import unicodedata

from rapidfuzz.distance import OSA

from plainstake.alerts.parsing.numbers import replace_number_names
from plainstake.alerts.parsing.vocabulary import ABBREVIATIONS, KNOWN_WORDS, SPELLING_TARGETS

# Stands for each mention of an instrument. It is a private-use character, which no word contains.
SYMBOL_MARKER = "\ue000"
MIN_CORRECTED_WORD_LENGTH = 4

WORD_PATTERN = re.compile(rf"(?:\d|(?<!\w)\.)(?:[\d.,:]*\d)?(?:k\b)?|[^\W\d_]+|[¤{SYMBOL_MARKER}]")

PUNCTUATION_REPLACEMENTS = (
    (r"['’`]", ""),
    (r"\b([ap])\.\s?m\b\.?", r"\1m"),
    (r"(?<=\d)([ap])\.m\b\.?", r"\1m"),
    (r"\bp/e\b", "pe"),
    (r"\bm\s?[-–]\s?f\b", "weekdays"),
    (r"\b(mon|monday)\s?[-–]\s?(?=fri)", "monday to "),
    (r"±|\+\s?/?\s?[-−]|[-−]\s?/\s?\+", " either way "),
    (r"(?<![\w.])[-−]\$?(?=\d)", " down by "),
    (r"\+\$?(?=\d)(?<!\d\+)", " up by "),
    (r"(?<=[\d%])\+", " or more "),
    (r"[-=]+>|→", " "),
    (r"<=|=<|[<≤]", " below "),
    (r">=|[>≥]", " above "),
    (r"[↓⬇▼🔻📉]", " down "),
    (r"[↑⬆▲🔺📈]", " up "),
    (r"%", " percent "),
    (r"@", " at "),
    (r"&", " and "),
    (r"\bus\$", " "),
    # Every currency sign but the dollar's becomes the generic one. U+20A0 to U+20C0 is the Currency Symbols block.
    (r"[¢£¥฿\u20a0-\u20c0]", " ¤ "),
    (r"\b(c|ca|a|au|nz|hk|s|r|mx)\$(?=\s?\d)", " ¤ "),
)
PHRASE_REPLACEMENTS = (
    (r"\bper cent\b", "percent"),
    (r"\b(\d+) and a half\b", r"\1.5"),
    (r"\b(a )?half (a|of a|of 1) percent\b", "0.5 percent"),
    (r"\b(\d+) point (\d+)\b", r"\1.\2"),
    (r"\b([1-9]\d?) hundred\b", r"\g<1>00"),
    (r"\ba grand\b", "1k"),
    (r"(?<=\d) (k|grand|thousand)\b", "k"),
    (r"\b(more|less|lower|higher|greater) then\b", r"\1 than"),
    (r"\b(just|only) once$", "one time"),
    (r"\bthe (moment|second|minute|instant)\b", "when"),
    (r"\b(as soon as|whenever|in case|in the event|once(?! a | per | every ))\b", "when"),
    (r"\b(buy|add|get|grab) (some )?more\b(?! than)", r"\1"),
    (r"\b(heads up|let me no|lemme (know|no)|call me|give me a call|reach out|raise a flag)\b", "alert"),
    (r"\b(fire|send|shoot) (off|over)\b", "send"),
    (r"\b(keep me updated|sum up)\b", "update"),
    (r"\bhow my money\b", "how my portfolio"),
    # "One" as a pronoun: "quick one", "now one for Disney over 130".
    (r"\b(quick|this|new|last) 1 (?!percent)", r"\1 "),
    (r"(?<!\S)1 (?=(for|on) \D*\d)", ""),
    (r"\b(on )?either side\b", "either way"),
    (r"^(1 more|another( 1)?)(?! percent)\b|\bgood (morning|afternoon|evening)\b", ""),
    (r"\btops out\b", "reaches"),
    (r"\b(my|a) (buy |sell |price )?target( price)?( of| at)?(?= (\d|below|under|above|over))", ""),
    (r"\b(us|american) dollars\b", "dollars"),
    (r"\b(at|on) (any|some) (point|time|stage)\b|\bfrom now on\b|\bgoing forward\b", "ever"),
    (r"\bover time\b", "overall"),
    (r"\b(past|through|above|over) (\S+) on the way up\b", r"up \1 \2"),
    (r"\b(past|through|below|under) (\S+) on the way down\b", r"down \1 \2"),
    (r"\b(set|hit me|wake me|ping me|pings?|sign me) up\b", "alert"),
    (r"\b(drop|shoot|send) me a (note|line|message|text)\b", "alert me"),
    (r"\b(watch over|close eye|look out|keep me posted)\b", "watch"),
    (r"\b(pulls?|pulling) back\b", "falls"),
    (r"\b(sells|selling) off\b", "falls"),
    (r"\b(as )?low as\b", "down to"),
    (r"\b(as )?high as\b", "up to"),
    (r"\bmore expensive\b|\bpricier\b", "higher"),
    (
        r"\b(no matter|regardless of|whichever|(dont care|doesnt matter)) (the |which |what )?(direction|way)\b",
        "either way",
    ),
    (r"\b(dont|do not) (forget to|let me miss it)\b", "alert"),
    # A purpose clause says why the user wants the alert and does not change it.
    (r"(?<=\S) (so (that )?i|because|cause|cuz|i (might|may|want to|wanna|plan to) (buy|sell|add|trim))\b\D*$", ""),
)


def normalize_text(text: str) -> str:
    """Return lower-case words and numbers, separated by single spaces, with typos corrected."""
    text = _apply_replacements(unicodedata.normalize("NFKC", text).lower(), PUNCTUATION_REPLACEMENTS)
    text = " ".join(_normalize_word(word) for word in WORD_PATTERN.findall(text))
    return _apply_replacements(replace_number_names(text), PHRASE_REPLACEMENTS)


def _apply_replacements(text: str, replacements: tuple[tuple[str, str], ...]) -> str:
    for pattern, replacement in replacements:
        text = re.sub(pattern, replacement, text)
    return text


def _normalize_word(word: str) -> str:
    if word not in KNOWN_WORDS and word not in ABBREVIATIONS:
        word = _correct_keystroke(word) or _correct_spelling(word) or word
    return ABBREVIATIONS.get(word, word)


def _correct_keystroke(word: str) -> str | None:
    """Return the known word that has two adjacent letters swapped ("teh") or no repeated ones ("pleeease")."""
    swaps = [word[:index] + word[index + 1] + word[index] + word[index + 2 :] for index in range(1, len(word) - 1)]
    variants = [*swaps, re.sub(r"(.)\1+", r"\1", word)]
    return next((variant for variant in variants if variant in KNOWN_WORDS), None)


def _correct_spelling(word: str) -> str | None:
    if len(word) < MIN_CORRECTED_WORD_LENGTH:
        return None
    candidates = [target for target in SPELLING_TARGETS if target[0] == word[0] and OSA.distance(word, target) == 1]
    # "wekdays" is one edit from "weekdays" alone, but "weekdy" is one edit from both "weekday" and "weekly".
    return min(candidates) if len({candidate.removesuffix("s") for candidate in candidates}) == 1 else None
