"""The page that a join link shows in a browser."""

import re

from jinja2 import Environment, PackageLoader, StrictUndefined

from rondo.models.users import Locale
from rondo.schemas.studios import StudioPreviewResponse
from rondo.services.notifications.messages import render_message

TEMPLATE = Environment(
    loader=PackageLoader("rondo"), autoescape=True, undefined=StrictUndefined
).get_template("join_page.html")


def choose_locale(accept_language: str) -> Locale:
    """Browsers list languages in order of preference."""
    languages = re.findall(r"(?:^|,)\s*([a-z]+)", accept_language.lower())
    return next((Locale(language) for language in languages if language in list(Locale)), Locale.EN)


def render_invitation_page(studio: StudioPreviewResponse, locale: Locale) -> str:
    values = {"studio": studio.name, "coach": studio.coach_name}
    return TEMPLATE.render(
        locale=locale,
        studio=studio,
        heading=render_message("join_page_invitation", locale, values),
        action=render_message("join_page_action", locale, {}),
    )


def render_refusal_page(error_code: str, locale: Locale) -> str:
    heading = render_message(f"join_page_{error_code}", locale, {})
    return TEMPLATE.render(locale=locale, studio=None, heading=heading)
