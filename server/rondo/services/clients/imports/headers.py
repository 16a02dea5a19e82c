"""Recognises header rows and suggests a field for each column."""

import re

from rondo.schemas.client_imports import ImportField
from rondo.services.clients.imports.vocabulary import (
    EXCLUDED_WORDS,
    HEADER_PHRASES,
    NAME_HEADERS,
    PREFERRED_WORDS,
    fold_text,
)

MAX_HEADER_WORD_COUNT = 6
# An e-mail address, a number or a date: no header row holds one.
DATA_CELL_PATTERN = re.compile(r"\S+@\S+|[0-9 +./-]*[0-9]")


def contains_phrase(text: str, phrases: frozenset[str]) -> bool:
    return any(f" {phrase} " in f" {text} " for phrase in phrases)


def match_header(header: str) -> tuple[ImportField, int] | None:
    """Returns the field that `header` names, with a score that ranks competing columns."""
    text = fold_text(re.sub(r"(?<=[a-z])(?=[A-Z])", " ", header))
    if text in NAME_HEADERS:
        return ImportField.NAME, 0
    if len(text.split()) > MAX_HEADER_WORD_COUNT or contains_phrase(text, EXCLUDED_WORDS):
        return None
    for field, phrases in HEADER_PHRASES.items():
        if contains_phrase(text, phrases):
            return field, 1 + (text in phrases) + 2 * contains_phrase(text, PREFERRED_WORDS)
    return None


def count_header_fields(cells: list[str]) -> int:
    if any(DATA_CELL_PATTERN.fullmatch(cell) for cell in cells):
        return 0
    return len({match[0] for match in map(match_header, cells) if match is not None})


def suggest_mapping(headers: list[str], samples: list[list[str]]) -> dict[ImportField, int]:
    """Maps each field to a column index. `samples` holds the first values of each column."""
    mapping: dict[ImportField, int] = {}
    best_scores: dict[ImportField, int] = {}
    for index, header in enumerate(headers):
        match = match_header(header)
        if match is not None and match[1] > best_scores.get(match[0], -1):
            field, best_scores[match[0]] = match
            mapping[field] = index
    for index, values in enumerate(samples):
        if values and all("@" in value for value in values) and index not in mapping.values():
            mapping.setdefault(ImportField.EMAIL, index)
    return resolve_name_columns(mapping)


def resolve_name_columns(mapping: dict[ImportField, int]) -> dict[ImportField, int]:
    """Beside "Prénom", "Nom" is the last name. Beside "Apellidos", "Nombre" is the first name."""
    missing_parts = {ImportField.FIRST_NAME, ImportField.LAST_NAME} - mapping.keys()
    if ImportField.NAME not in mapping or len(missing_parts) == 2:
        return mapping
    resolved = {field: index for field, index in mapping.items() if field is not ImportField.NAME}
    return resolved | dict.fromkeys(missing_parts, mapping[ImportField.NAME])
