from sqlalchemy import ColumnElement, Text, func, literal_column

# Combining accents and apostrophes, as a PostgreSQL regular expression.
IGNORED_CHARACTERS = r"[\u0300-\u036f\u0027\u2019]"
# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_REPLACEMENTS = {"ß": "ss", "æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "\u0131": "i"}


def build_search_key(text: ColumnElement[str]) -> ColumnElement[str]:
    """Folds case and accents with built-in functions, so the database needs no extension."""
    decomposed_text = func.normalize(text, literal_column("NFKD"))
    key = func.lower(func.regexp_replace(decomposed_text, IGNORED_CHARACTERS, "", "g"), type_=Text)
    for letter, replacement in LETTER_REPLACEMENTS.items():
        key = func.replace(key, letter, replacement, type_=Text)
    return key
