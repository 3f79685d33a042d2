"""Recognizes a message that asks about the previous answer itself: "why?", "explain that", "is that bad?"."""

import re

from plainstake.assistant.understanding.abbreviations import expand_abbreviations

JUDGEMENT_PATTERN = re.compile(
    r"\b(?:is|isnt) (?:that|this) (?:\w+ )?(?:good|bad|normal|ok|okay|high|low|much|lot|problem)\b"
)
EXPLANATION_PATTERN = re.compile(
    r"\b(?:why|how (?:come|so)|explain|elaborate|clarify|expand|understand|confused|confusing|huh|wdym|eli5"
    r"|mean|means|meaning|simpler|simply|simple|plain|english|calculate|calculated|math|reasoning|sources?|based"
    r"|get (?:it|that|this)|dont follow|im lost|lost me|sense|you sure|you know|(?:come|coming) from|your work"
    r"|(?:look|seem|sound|be) right|(?:thats|looks|seems) wrong"
    r"|(?:break|dumb) (?:it|that|this)|walk me through|tell me more$|details?)\b|^(?:wait )?what$"
)
# A message with any other word has a topic of its own, as "why am I down" and "explain beta" do.
TOPICLESS_WORDS_TEXT = (
    "a about again all answer are bad based be bit break but by calculate calculated can cant clarify come coming "
    "confused confusing could detail details did didnt do does doesnt dont dumb elaborate eli5 english exactly expand "
    "explain figure figures five follow for from get give good help high hmm how huh i im in is isnt it just know "
    "like little lol look looks lost lot low make makes math me mean meaning means more much no normal not number "
    "numbers of ok okay on or plain please pls plz problem put quite really reasoning right say seem seems sense show "
    "simple simpler simply so sorry sound source sources still sure tell terms that thats the these this tho those "
    "though through to too understand wait walk was wdym what whats where why words work wrong you your"
)
TOPICLESS_WORDS = frozenset(TOPICLESS_WORDS_TEXT.split())
# These refer to the previous answer whatever follows them: "how did you get 35% for Nvidia".
DERIVATION_PATTERN = re.compile(
    r"\b(?:(?:how|where) did you (?:get|calculate|work|come up|figure|arrive)|where are you getting)\b"
)


def is_explanation_request(text: str) -> bool:
    words = _join_words(text)
    if DERIVATION_PATTERN.search(words):
        return True
    has_request = bool(EXPLANATION_PATTERN.search(words) or JUDGEMENT_PATTERN.search(words))
    return has_request and TOPICLESS_WORDS.issuperset(words.split())


def is_judgement_request(text: str) -> bool:
    return JUDGEMENT_PATTERN.search(_join_words(text)) is not None


def _join_words(text: str) -> str:
    """Return the lower-case words of text, without apostrophes, punctuation and numbers."""
    plain_text = expand_abbreviations(text.lower()).replace("'", "")
    # Only in these phrases is "down" no topic.
    plain_text = re.sub(r"((?:break|dumb) \w+) down", r"\1", plain_text)
    return " ".join(re.findall(r"[^\W\d]\w*(?:-\w+)*", plain_text))
