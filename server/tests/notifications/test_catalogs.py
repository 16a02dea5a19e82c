import tomllib
from collections import Counter
from string import Formatter

import pytest

from rondo.models.users import Locale
from rondo.services.notifications.messages import LOCALES_DIRECTORY, load_catalog

TRANSLATED_LOCALES = [locale for locale in Locale if locale is not Locale.EN]


def get_placeholders(template):
    return {name for _, name, _, _ in Formatter().parse(template) if name is not None}


def list_templates(locale):
    return {
        f"{message_key}.{part_name}": template
        for message_key, parts in load_catalog(locale).items()
        for part_name, template in parts.items()
    }


@pytest.mark.parametrize("locale", TRANSLATED_LOCALES)
def test_catalog_has_the_english_keys(locale):
    assert list_templates(locale).keys() == list_templates(Locale.EN).keys()


@pytest.mark.parametrize("locale", TRANSLATED_LOCALES)
def test_catalog_has_the_english_placeholders(locale):
    placeholders = {key: get_placeholders(text) for key, text in list_templates(locale).items()}

    expected = {key: get_placeholders(text) for key, text in list_templates(Locale.EN).items()}
    assert placeholders == expected


@pytest.mark.parametrize("locale", Locale)
def test_no_message_key_is_defined_in_two_files(locale):
    key_counts = Counter(
        message_key
        for path in (LOCALES_DIRECTORY / locale).glob("*.toml")
        for message_key in tomllib.loads(path.read_text(encoding="utf-8"))
    )

    assert [key for key, count in key_counts.items() if count > 1] == []


def test_title_and_body_come_together():
    """A table of labels has neither."""
    catalog = load_catalog(Locale.EN)

    assert [key for key, parts in catalog.items() if ("title" in parts) != ("body" in parts)] == []
