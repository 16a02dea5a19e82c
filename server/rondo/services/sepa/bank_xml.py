"""Opens an ISO 20022 file of any version and reads its values.

Banks send files that fail their own schema, so nothing is validated and namespaces are ignored.
"""

import re
from datetime import date
from decimal import Decimal
from io import BytesIO
from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import iterparse

from rondo.errors import InvalidInputError

ACCOUNT_MESSAGE_TAGS = {"BkToCstmrAcctRpt", "BkToCstmrStmt", "BkToCstmrDbtCdtNtfctn"}
STATUS_MESSAGE_TAG = "CstmrPmtStsRpt"
COLLECTION_MESSAGE_TAG = "CstmrDrctDbtInitn"

# Leaves room for a bank's envelope and header before the message.
MAX_ELEMENTS_BEFORE_MESSAGE = 500
MAX_ELEMENT_COUNT = 1_000_000
MAX_TEXT_LENGTH = 300
ZIP_SIGNATURE = b"PK\x03\x04"


def parse_elements(content: bytes) -> Element | None:
    """Returns the root element, or None as soon as the file cannot be a bank report."""
    root = None
    has_message = False
    events = iterparse(BytesIO(content), events=["start"], forbid_dtd=True)
    for element_count, (_, element) in enumerate(events, start=1):
        element.tag = element.tag.rpartition("}")[2]
        if root is None:
            root = element
        if element.tag == COLLECTION_MESSAGE_TAG:
            raise InvalidInputError("bank_file_is_batch", "The file is a pain.008 collection")
        if element.tag == STATUS_MESSAGE_TAG or element.tag in ACCOUNT_MESSAGE_TAGS:
            has_message = True
        if not has_message and element_count > MAX_ELEMENTS_BEFORE_MESSAGE:
            return None
        if element_count > MAX_ELEMENT_COUNT:
            message = f"The file has more than {MAX_ELEMENT_COUNT} XML elements"
            raise InvalidInputError("bank_file_too_long", message)
    return root if has_message else None


def parse_bank_xml(content: bytes) -> Element:
    content = content.lstrip()
    if not content:
        raise InvalidInputError("bank_file_empty", "The file is empty")
    if content.startswith(ZIP_SIGNATURE):
        raise InvalidInputError("bank_file_is_archive", "The file is a ZIP archive, not XML")
    # A byte order mark takes up to three bytes.
    if b"<" not in content[:4]:
        raise InvalidInputError("bank_file_not_xml", "The file is not XML")
    try:
        root = parse_elements(content)
    except DefusedXmlException:
        root = None
    except ParseError as error:
        raise InvalidInputError("bank_file_damaged", f"The XML is malformed: {error}") from None
    except (LookupError, ValueError):
        raise InvalidInputError("bank_file_not_xml", "The XML encoding is unsupported") from None
    if root is None:
        raise InvalidInputError(
            "bank_file_unsupported", "The file is not camt.052, camt.053, camt.054 or pain.002"
        )
    return root


def read_text(element: Element, *paths: str) -> str | None:
    """The text of the first of `paths` that has any."""
    texts = (" ".join(element.findtext(path, "").split()) for path in paths)
    return next((text[:MAX_TEXT_LENGTH] for text in texts if text), None)


def read_code(element: Element, *paths: str) -> str | None:
    code = (read_text(element, *paths) or "").upper()
    return None if code in ("", "NOTPROVIDED") else code


def read_cents(element: Element, *paths: str) -> int | None:
    """None for a value that is not an amount in whole cents."""
    text = read_text(element, *paths) or ""
    if not re.fullmatch(r"[0-9]{1,12}([.,][0-9]{1,2}0{0,3})?", text):
        return None
    return int(Decimal(text.replace(",", ".")) * 100)


def read_date(element: Element, *paths: str) -> date | None:
    try:
        return date.fromisoformat((read_text(element, *paths) or "")[:10])
    except ValueError:
        return None
