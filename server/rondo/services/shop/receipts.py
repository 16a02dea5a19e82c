"""Issues receipts and credit notes, which share one gapless series per studio and year.

Taking a number locks the studio's counter until the commit. That lock comes last in the lock
order: the caller already holds every event and membership lock that its transaction needs.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from rondo.context import Transaction
from rondo.models.payment_methods import PaymentMethod
from rondo.models.purchases import Purchase
from rondo.models.receipts import Receipt, ReceiptCounter, ReceiptKind
from rondo.models.studios import Membership, Studio
from rondo.models.users import User
from rondo.services.dates import get_local_date
from rondo.services.notifications.outbox import queue_email
from rondo.services.shop.payment_methods import format_method_label
from rondo.services.shop.receipt_emails import BASIS_POINTS_PER_UNIT, render_receipt


def calculate_included_vat(amount_cents: int, vat_basis_points: int) -> int:
    """The VAT contained in `amount_cents`, rounded half up."""
    divisor = BASIS_POINTS_PER_UNIT + vat_basis_points
    return (2 * amount_cents * vat_basis_points + divisor) // (2 * divisor)


async def list_receipts(transaction: Transaction, purchase_id: UUID) -> list[Receipt]:
    statement = (
        select(Receipt).where(Receipt.purchase_id == purchase_id).order_by(Receipt.document_index)
    )
    return list(await transaction.session.scalars(statement))


async def issue_receipt(transaction: Transaction, purchase: Purchase) -> None:
    """Does nothing for a free purchase, or when its latest document is already a receipt."""
    documents = await list_receipts(transaction, purchase.id)
    if purchase.amount_cents == 0 or has_open_receipt(documents):
        return
    studio, buyer = await get_seller_and_buyer(transaction, purchase)
    receipt = Receipt(
        kind=ReceiptKind.RECEIPT,
        purchase_id=purchase.id,
        document_index=len(documents),
        seller_name=studio.legal_name or studio.name,
        seller_address=studio.address,
        seller_tax_number=studio.tax_number,
        buyer_name=buyer.name,
        product_name=purchase.name,
        amount_cents=purchase.amount_cents,
        vat_cents=calculate_included_vat(purchase.amount_cents, studio.vat_basis_points),
        vat_basis_points=studio.vat_basis_points,
        vat_exemption_text="" if studio.vat_basis_points else studio.vat_exemption_text,
        payment_kind=purchase.payment_kind,
        payment_label=await get_payment_label(transaction, purchase),
    )
    await publish_document(transaction, receipt, studio, buyer)


async def issue_credit_note(transaction: Transaction, purchase: Purchase) -> None:
    """Reverses the open receipt, after a refund or a returned debit. Without one, does nothing."""
    documents = await list_receipts(transaction, purchase.id)
    if not has_open_receipt(documents):
        return
    receipt = documents[-1]
    studio, buyer = await get_seller_and_buyer(transaction, purchase)
    credit_note = Receipt(
        kind=ReceiptKind.CREDIT_NOTE,
        purchase_id=purchase.id,
        document_index=len(documents),
        credited_number=receipt.number,
        seller_name=receipt.seller_name,
        seller_address=receipt.seller_address,
        seller_tax_number=receipt.seller_tax_number,
        buyer_name=receipt.buyer_name,
        product_name=receipt.product_name,
        amount_cents=-receipt.amount_cents,
        vat_cents=-receipt.vat_cents,
        vat_basis_points=receipt.vat_basis_points,
        vat_exemption_text=receipt.vat_exemption_text,
        payment_kind=receipt.payment_kind,
        payment_label=receipt.payment_label,
    )
    await publish_document(transaction, credit_note, studio, buyer)


def has_open_receipt(documents: list[Receipt]) -> bool:
    return bool(documents) and documents[-1].kind is ReceiptKind.RECEIPT


async def get_seller_and_buyer(transaction: Transaction, purchase: Purchase) -> tuple[Studio, User]:
    result = await transaction.session.execute(
        select(Studio, User)
        .select_from(Membership)
        .join(Studio, Studio.id == Membership.studio_id)
        .join(User, User.id == Membership.client_id)
        .where(Membership.id == purchase.membership_id)
    )
    studio, buyer = result.one()
    return studio, buyer


async def get_payment_label(transaction: Transaction, purchase: Purchase) -> str:
    if purchase.payment_method_id is None:
        return ""
    method = await transaction.session.get_one(PaymentMethod, purchase.payment_method_id)
    return format_method_label(method.label, method.last4)


async def publish_document(
    transaction: Transaction, document: Receipt, studio: Studio, buyer: User
) -> None:
    """Dates, numbers, stores and e-mails `document`."""
    document.studio_id = studio.id
    document.issued_at = transaction.now
    document.issued_on = get_local_date(transaction.now, studio.timezone)
    document.number = await allocate_number(transaction, studio.id, document.issued_on.year)
    transaction.session.add(document)
    if buyer.email is not None and buyer.deleted_at is None:
        queue_email(transaction, buyer.email, buyer.locale, render_receipt(document, buyer.locale))


async def allocate_number(transaction: Transaction, studio_id: UUID, year: int) -> str:
    result = await transaction.session.execute(
        insert(ReceiptCounter)
        .values(studio_id=studio_id, year=year, last_number=1)
        .on_conflict_do_update(
            index_elements=[ReceiptCounter.studio_id, ReceiptCounter.year],
            set_={"last_number": ReceiptCounter.last_number + 1},
        )
        .returning(ReceiptCounter.last_number)
    )
    return f"{year}-{result.scalar_one():04d}"
