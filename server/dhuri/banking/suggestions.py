"""Pairs statement rows with ledger entries. It uses hash lookups, so equal amounts stay cheap."""

import datetime
import re
from collections import defaultdict
from collections.abc import Callable, Container, Hashable, Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import pairwise
from typing import Literal
from uuid import UUID

from dhuri.core.money import sum_decimals

CHEQUE_VALIDITY_DAYS = 92
MAX_LATE_ENTRY_DAYS = 10
MIN_EMBEDDED_REFERENCE_LENGTH = 6
WORD_PATTERN = re.compile(r"[^\W_]+")
NUMBER_PATTERN = re.compile(r"\b[A-Za-z]*\d[A-Za-z\d]*")
NAME_STOP_WORDS = frozenset({"M", "S", "MS", "THE", "SHREE", "SHRI", "SRI", "AND"})

MatchBasis = Literal["reference", "party", "amount"]


@dataclass(eq=False, slots=True)
class BankRow:
    id: UUID
    date: datetime.date
    amount: Decimal
    narration: str = ""
    reference: str = ""


@dataclass(eq=False, slots=True)
class BookEntry:
    id: UUID
    date: datetime.date
    amount: Decimal
    """Negative for money out."""
    ref_type: str
    ref_id: UUID
    ref_number: str = ""
    narration: str = ""
    reference: str = ""
    party_name: str = ""
    is_cancelled: bool = False
    """Both the entry and its reversal are unmatched, so the bank may never show either."""


@dataclass(frozen=True)
class Suggestion:
    bank_txn_id: UUID
    entry_ids: list[UUID]
    basis: MatchBasis
    is_exact: bool


def normalize_reference(reference: str) -> str:
    return "".join(WORD_PATTERN.findall(reference.upper())).lstrip("0")


def list_reference_keys(reference: str, narration: str = "") -> list[str]:
    """Return `reference`, its only number ("Chq 417"), and the long numbers in either text."""
    numbers = NUMBER_PATTERN.findall(reference)
    long_numbers = [
        number
        for number in [*numbers, *NUMBER_PATTERN.findall(narration)]
        if len(number) >= MIN_EMBEDDED_REFERENCE_LENGTH
    ]
    own_keys = [reference] if len(numbers) > 1 else numbers
    return list(filter(None, map(normalize_reference, dict.fromkeys([*own_keys, *long_numbers]))))


def split_name(text: str) -> list[str]:
    return [word for word in WORD_PATTERN.findall(text.upper()) if word not in NAME_STOP_WORDS]


def list_party_keys(entry: BookEntry) -> list[str]:
    """Banks truncate names, so the key is the first two words of `entry.party_name`."""
    words = split_name(entry.party_name)
    return [" ".join(words[:2])] if words else []


def list_narration_phrases(row: BankRow) -> list[str]:
    words = split_name(row.narration)
    return [*map(" ".join, pairwise(words)), *words]


@dataclass(frozen=True)
class MatchRule:
    basis: MatchBasis
    max_clearing_days: int
    list_row_keys: Callable[[BankRow], list[str]]
    list_entry_keys: Callable[[BookEntry], list[str]]


RULES = (
    MatchRule(
        "reference",
        CHEQUE_VALIDITY_DAYS,
        lambda row: list_reference_keys(row.reference, row.narration),
        lambda entry: list_reference_keys(entry.reference),
    ),
    MatchRule("party", 30, list_narration_phrases, list_party_keys),
    MatchRule("amount", 10, lambda _: [""], lambda _: [""]),
)

Candidate = Sequence[BookEntry]
CandidatesByDay = dict[int, list[Candidate]]


def suggest_matches(rows: Sequence[BankRow], entries: Sequence[BookEntry]) -> list[Suggestion]:
    """Suggest at most one set of entries for each row, and each entry at most once."""
    suggestions: dict[BankRow, Suggestion] = {}
    used_entries: set[BookEntry] = set()
    uncancelled_entries = [entry for entry in entries if not entry.is_cancelled]
    for rule in RULES:
        apply_rule(rule, rows, uncancelled_entries, suggestions, used_entries)
    # A bounced cheque does reach the bank, twice, and under its own number.
    apply_rule(RULES[0], rows, entries, suggestions, used_entries)
    return list(suggestions.values())


def collect_entry_ids(suggestions: Iterable[Suggestion]) -> set[UUID]:
    return {entry_id for suggestion in suggestions for entry_id in suggestion.entry_ids}


def apply_rule(
    rule: MatchRule,
    rows: Sequence[BankRow],
    entries: Sequence[BookEntry],
    suggestions: dict[BankRow, Suggestion],
    used_entries: set[BookEntry],
) -> None:
    """Add to `suggestions` and `used_entries`. The closest dates pair first, across all rows."""
    keyed_rows = [
        (row, key) for row in rows if row not in suggestions for key in rule.list_row_keys(row)
    ]
    if not keyed_rows:
        return
    first_date = min(row.date for row, _ in keyed_rows) - datetime.timedelta(rule.max_clearing_days)
    index = index_candidates(
        rule,
        (entry for entry in entries if entry.date >= first_date and entry not in used_entries),
        {key for _, key in keyed_rows},
    )
    lookups = [
        (row, row.date.toordinal(), index[row.amount, key])
        for row, key in keyed_rows
        if (row.amount, key) in index
    ]
    for clearing_days in sorted(
        range(rule.max_clearing_days, -MAX_LATE_ENTRY_DAYS - 1, -1), key=abs
    ):
        lookups = [lookup for lookup in lookups if lookup[0] not in suggestions]
        for row, day, candidates_by_day in lookups:
            candidates = candidates_by_day.get(day - clearing_days)
            while candidates and row not in suggestions:
                candidate = candidates.pop(0)
                if used_entries.isdisjoint(candidate):
                    used_entries.update(candidate)
                    suggestions[row] = build_suggestion(rule.basis, row, candidate)


def index_candidates(
    rule: MatchRule, entries: Iterable[BookEntry], row_keys: Container[str]
) -> dict[tuple[Decimal, str], CandidatesByDay]:
    """Index each entry, and each day's entries that share a key or a source, by amount and key."""
    single_candidates: list[tuple[str, Candidate]] = []
    groups: dict[tuple[str, Hashable], list[BookEntry]] = defaultdict(list)
    for entry in entries:
        for key in dict.fromkeys(rule.list_entry_keys(entry)):
            if key in row_keys:
                single_candidates.append((key, [entry]))
                groups[key, (entry.date, key or entry.ref_id)].append(entry)

    index: dict[tuple[Decimal, str], CandidatesByDay] = defaultdict(dict)
    group_candidates = [(key, group) for (key, _), group in groups.items() if len(group) > 1]
    for key, candidate in [*single_candidates, *group_candidates]:
        amount = sum_decimals(entry.amount for entry in candidate)
        index[amount, key].setdefault(candidate[0].date.toordinal(), []).append(candidate)
    return index


def build_suggestion(basis: MatchBasis, row: BankRow, candidate: Candidate) -> Suggestion:
    is_exact = all(is_exact_match(basis, row, entry) for entry in candidate)
    return Suggestion(row.id, [entry.id for entry in candidate], basis, is_exact)


def is_exact_match(basis: MatchBasis, row: BankRow, entry: BookEntry) -> bool:
    if basis == "reference":
        return not entry.is_cancelled
    has_other_reference = bool(row.reference and entry.reference)
    return basis == "party" and row.date == entry.date and not has_other_reference
