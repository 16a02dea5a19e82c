from babel.numbers import format_percent

from rondo.models.receipts import Receipt
from rondo.models.users import Locale
from rondo.services.notifications.messages import (
    FORMAT_LOCALES,
    Message,
    MessageValue,
    Money,
    render_message,
)

BASIS_POINTS_PER_UNIT = 10_000


def render_receipt(receipt: Receipt, locale: Locale) -> Message:
    vat_rate = format_percent(
        receipt.vat_basis_points / BASIS_POINTS_PER_UNIT,
        locale=FORMAT_LOCALES[locale],
        decimal_quantization=False,
    )
    payment_kind = render_message(f"receipt_payment_{receipt.payment_kind}", locale, {}).body
    values: dict[str, MessageValue] = {
        "number": receipt.number,
        "credited_number": receipt.credited_number or "",
        "date": receipt.issued_on,
        "seller": receipt.seller_name,
        "tax_number": receipt.seller_tax_number,
        "buyer": receipt.buyer_name,
        "product": receipt.product_name,
        "total": Money(receipt.amount_cents),
        "net": Money(receipt.net_cents),
        "vat": Money(receipt.vat_cents),
        "vat_rate": vat_rate,
        "payment": f"{payment_kind} {receipt.payment_label}".strip(),
    }
    document = render_message(receipt.kind, locale, values)
    vat_lines = receipt.vat_exemption_text or render_message("receipt_vat", locale, values).body
    seller_lines = [receipt.seller_name, receipt.seller_address]
    if receipt.seller_tax_number:
        seller_lines.append(render_message("receipt_tax_number", locale, values).body)
    paragraphs = [document.body, vat_lines, "\n".join(filter(None, seller_lines))]
    return Message(document.title, "\n\n".join(paragraphs))
