"""Debits as the coach's screens show them."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from rondo.context import Transaction
from rondo.models.purchases import Purchase
from rondo.models.sepa import DirectDebit, SepaMandate
from rondo.models.studios import Membership
from rondo.models.users import User
from rondo.schemas.base import Page
from rondo.schemas.sepa_batches import DebitResponse
from rondo.services.pagination import PageRequest, fetch_page
from rondo.services.sepa.debits import IS_COLLECTABLE

SELECT_DEBITS = (
    select(
        DirectDebit.id,
        DirectDebit.amount_cents,
        DirectDebit.status,
        DirectDebit.reference,
        DirectDebit.return_code,
        Membership.client_id,
        User.name.label("client_name"),
        Purchase.name.label("product_name"),
        SepaMandate.masked_iban,
        SepaMandate.payment_method_id,
    )
    .join_from(DirectDebit, Purchase, Purchase.id == DirectDebit.purchase_id)
    .join(Membership, Membership.id == Purchase.membership_id)
    .join(User, User.id == Membership.client_id)
    .join(SepaMandate, SepaMandate.id == DirectDebit.mandate_id)
)


async def list_debits(
    transaction: Transaction, studio_id: UUID, batch_id: UUID | None, page: PageRequest
) -> Page[DebitResponse]:
    """The debits of `batch_id`, or the ready ones when it is None, by client name."""
    condition: ColumnElement[bool] = (
        DirectDebit.batch_id == batch_id if batch_id else IS_COLLECTABLE
    )
    rows, next_cursor = await fetch_page(
        transaction,
        SELECT_DEBITS.where(DirectDebit.studio_id == studio_id, condition),
        page,
        sort_column=User.name,
        id_column=DirectDebit.id,
    )
    return Page(items=[DebitResponse.model_validate(row) for row in rows], next_cursor=next_cursor)
