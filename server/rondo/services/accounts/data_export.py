"""A user's own data as JSON. Columns are listed by name, so a new secret is never exported."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, select

from rondo.context import Transaction
from rondo.models.base import Entity
from rondo.models.bookings import Booking
from rondo.models.entitlements import Entitlement
from rondo.models.events import Category, Event
from rondo.models.notifications import EmailOptOut, Notification
from rondo.models.payment_methods import PaymentMethod
from rondo.models.products import Product
from rondo.models.purchases import Purchase
from rondo.models.receipts import Receipt
from rondo.models.sepa import SepaCreditor, SepaMandate
from rondo.models.studios import Membership, Studio
from rondo.models.subscriptions import Subscription
from rondo.models.users import User
from rondo.models.waitlist import WaitlistEntry
from rondo.services.access import Caller

Statement = Select[*tuple[Any, ...]]

TERMS = (
    "type name price_cents credits validity_days billing_period category_ids"
    " min_commitment_periods weekly_booking_limit cancel_notice_days"
)
EXPORTED_COLUMNS: dict[type[Entity], str] = {
    User: "email name phone role locale email_verified_at created_at",
    Notification: "title body created_at read_at",
    Membership: "studio_id joined_at",
    Booking: "membership_id entitlement_id status complimentary created_at cancelled_at",
    WaitlistEntry: "membership_id created_at",
    Entitlement: "membership_id name credits_total credits_used valid_from valid_until revoked_at",
    Purchase: "studio_id name amount_cents status payment_kind created_at paid_at refunded_at",
    Subscription: f"studio_id {TERMS} status start_date next_billing_date ends_on",
    PaymentMethod: "kind label last4 exp_month exp_year created_at removed_at",
    SepaMandate: (
        "reference holder_name masked_iban bic street postal_code city country"
        " creditor_name creditor_identifier text accepted_at"
    ),
    Receipt: (
        "purchase_id kind number issued_on seller_name buyer_name product_name"
        " amount_cents vat_cents"
    ),
    Studio: "name timezone address legal_name tax_number vat_basis_points vat_exemption_text",
    SepaCreditor: "name identifier masked_iban bic street postal_code city country",
    Category: "name color archived",
    Product: f"{TERMS} description status",
    Event: "category_id title description location start_at duration_min capacity status",
}


def select_exported_columns(model: type[Entity], *conditions: ColumnElement[bool]) -> Statement:
    columns = [getattr(model, name) for name in EXPORTED_COLUMNS[model].split()]
    return select(model.id, *columns).where(*conditions)


def build_client_statements(user_id: UUID) -> dict[str, Statement]:
    membership_ids = select(Membership.id).where(Membership.client_id == user_id)
    purchase_ids = select(Purchase.id).where(Purchase.membership_id.in_(membership_ids))
    method_ids = select(PaymentMethod.id).where(PaymentMethod.user_id == user_id)

    def select_own_rows(model: type[Entity]) -> Statement:
        return select_exported_columns(model, model.__table__.c.membership_id.in_(membership_ids))

    def select_own_rows_with_event(model: type[Entity]) -> Statement:
        statement = select_own_rows(model).join(Event).order_by(Event.start_at)
        return statement.add_columns(Event.title, Event.start_at)

    return {
        "memberships": select_exported_columns(Membership, Membership.client_id == user_id)
        .join(Studio)
        .add_columns(Studio.name.label("studio_name")),
        "bookings": select_own_rows_with_event(Booking),
        "waitlistEntries": select_own_rows_with_event(WaitlistEntry),
        "credits": select_own_rows(Entitlement),
        "purchases": select_own_rows(Purchase),
        "subscriptions": select_own_rows(Subscription),
        "paymentMethods": select_exported_columns(PaymentMethod, PaymentMethod.user_id == user_id),
        "mandates": select_exported_columns(
            SepaMandate, SepaMandate.payment_method_id.in_(method_ids)
        ),
        "receipts": select_exported_columns(Receipt, Receipt.purchase_id.in_(purchase_ids)),
    }


def build_coach_statements(studio_id: UUID) -> dict[str, Statement]:
    """Leaves out the clients' records, which the studio's CSV exports hold."""
    return {
        "studios": select_exported_columns(Studio, Studio.id == studio_id),
        "bankAccounts": select_exported_columns(SepaCreditor, SepaCreditor.studio_id == studio_id),
        "categories": select_exported_columns(Category, Category.studio_id == studio_id),
        "products": select_exported_columns(Product, Product.studio_id == studio_id),
        "classes": select_exported_columns(Event, Event.studio_id == studio_id),
    }


async def fetch_records(transaction: Transaction, statement: Statement) -> list[dict[str, Any]]:
    result = await transaction.session.execute(statement)
    names = [to_camel(name) for name in result.keys()]  # noqa: SIM118 (a Result is not a dict)
    return [dict(zip(names, row, strict=True)) for row in result]


async def export_user_data(transaction: Transaction, caller: Caller) -> bytes:
    statements = (
        build_coach_statements(caller.get_studio(None).studio_id)
        if caller.is_coach
        else build_client_statements(caller.user_id)
    )
    statements["notifications"] = select_exported_columns(
        Notification, Notification.user_id == caller.user_id
    )
    statements["emailOptOuts"] = select(EmailOptOut.topic).where(
        EmailOptOut.user_id == caller.user_id
    )
    profile_statement = select_exported_columns(User, User.id == caller.user_id)
    (profile,) = await fetch_records(transaction, profile_statement)
    sections = {
        name: await fetch_records(transaction, statement) for name, statement in statements.items()
    }
    return to_json({"exportedAt": transaction.now, "profile": profile, **sections}, indent=2)
