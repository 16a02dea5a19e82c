from anyascii import anyascii

from rondo.models.users import Locale
from rondo.schemas.bank_details import SEPA_COUNTRIES
from rondo.schemas.sepa import CountryResponse
from rondo.services.notifications.messages import FORMAT_LOCALES


def list_countries(locale: Locale) -> list[CountryResponse]:
    """Named here because Hermes has no Intl.DisplayNames."""
    names = FORMAT_LOCALES[locale].territories
    countries = [CountryResponse(code=code, name=names[code]) for code in SEPA_COUNTRIES]
    return sorted(countries, key=lambda country: anyascii(country.name))
