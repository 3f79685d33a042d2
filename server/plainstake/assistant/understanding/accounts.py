"""Finds the account that a question names: "my Roth", "the taxable account", "at Alder"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from plainstake.brokers.selectors import LinkedAccount

ACCOUNT_KIND = r"roth|ira|401\(?k\)?|403\(?b\)?|hsa|rollover"
# These name an account only before the word "account": "my retirement" is a goal, "my individual stocks" are holdings.
ACCOUNT_ADJECTIVE = r"taxable|retirement|individual|joint"
NOUN_START_PATTERN = re.compile(r"(?!doing|performing|worth|is|in|this|today|have|and|do)\w")
GENERIC_WORDS = frozenset({"account", "portfolio", "my", "the", "and", "of", "cash", "investments", "stocks", "money"})


@dataclass(frozen=True)
class AccountMatch:
    """candidates is empty where no linked account fits the phrase, and has several where the phrase is ambiguous."""

    phrase: str
    start: int
    end: int
    candidates: Sequence[LinkedAccount]

    @property
    def account_id(self) -> UUID | None:
        return self.candidates[0].id if len(self.candidates) == 1 else None


def find_account(text: str, accounts: Sequence[LinkedAccount]) -> AccountMatch | None:
    if not accounts:
        return None
    return _find_full_name(text, accounts) or _find_description(text, accounts)


def list_account_ids(text: str, accounts: Sequence[LinkedAccount]) -> list[UUID]:
    """Return every account that text names unambiguously, in the order of the text."""
    matches = []
    while match := find_account(text, accounts):
        matches.append(match)
        text = f"{text[: match.start]}{'#' * (match.end - match.start)}{text[match.end :]}"
    matches.sort(key=lambda match: match.start)
    return list(dict.fromkeys(match.account_id for match in matches if match.account_id))


def _find_full_name(text: str, accounts: Sequence[LinkedAccount]) -> AccountMatch | None:
    """Match "my <name> account", whatever words and punctuation the name has."""
    names = {account.id: account.name.lower().removesuffix(" account") for account in accounts}
    for name in names.values():
        if match := re.search(rf"\bmy (?P<name>{re.escape(name)}) account\b", text, re.IGNORECASE):
            candidates = [account for account in accounts if names[account.id] == name]
            return AccountMatch(match["name"], match.start("name"), match.end(), candidates)
    return None


def _find_description(text: str, accounts: Sequence[LinkedAccount]) -> AccountMatch | None:
    own_words = {word for account in accounts for word in _split_words(f"{account.name} {account.broker_name}")}
    word = "|".join([ACCOUNT_KIND, ACCOUNT_ADJECTIVE, *map(re.escape, sorted(own_words - GENERIC_WORDS))])
    pattern = rf"\b(?:my|our|the|in|at) (?P<name>(?:(?:{word})(?!\w) ?)+)(?P<noun>account\b|acct\b)?"
    for match in re.finditer(pattern, text, re.IGNORECASE):
        name = match["name"].strip()
        candidates = _list_candidates(name, accounts)
        is_every_account = len(candidates) == len(accounts) > 1
        if _is_account_phrase(match) and not is_every_account:
            return AccountMatch(name, match.start("name"), match.start() + len(match[0].rstrip()), candidates)
    return None


def _is_account_phrase(match: re.Match[str]) -> bool:
    """Without "account" or a kind of account, a name counts only where it qualifies no other noun."""
    name = match["name"].strip().lower()
    if match["noun"] or re.search(rf"\b(?:{ACCOUNT_KIND})", name):
        return True
    return name != "retirement" and not NOUN_START_PATTERN.match(match.string, match.end())


def _list_candidates(name: str, accounts: Sequence[LinkedAccount]) -> list[LinkedAccount]:
    words = _split_words(name)
    exact_matches = [account for account in accounts if words == _split_words(account.name)]
    return exact_matches or [account for account in accounts if words <= _list_descriptive_words(account)]


def _list_descriptive_words(account: LinkedAccount) -> set[str]:
    tax_word = "taxable" if account.is_taxable else "retirement"
    return _split_words(f"{account.name} {account.type} {account.broker_name} {tax_word}")


def _split_words(text: str) -> set[str]:
    return set(re.findall(r"[^\W_]+", re.sub(r"[()]", "", text).lower()))
