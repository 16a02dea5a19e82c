"""A user's own data as JSON. Columns are listed by name, so a new secret is never exported."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, select

from rondo.context import Transaction
from rondo.models.base import Entity
from rondo.models.bookings import Booking
from rondo.models.client_actions import ClientAction, ClientActionKind
from rondo.models.entitlements import Entitlement
from rondo.models.events import Category, Closure, Event, EventSeries
from rondo.models.notifications import CalendarFeed, EmailOptOut, Notification
from rondo.models.payment_methods import PaymentMethod
from rondo.models.products import Product
from rondo.models.purchases import PaymentAttempt, Purchase
from rondo.models.receipts import Receipt
from rondo.models.refunds import Refund, Withdrawal
from rondo.models.sepa import DirectDebit, SepaBatch, SepaCreditor, SepaMandate
from rondo.models.standing_bookings import StandingBooking
from rondo.models.studios import Membership, Studio
from rondo.models.subscriptions import Subscription, SubscriptionPause
from rondo.models.users import AuthSession, User
from rondo.models.waitlist import WaitlistEntry
from rondo.services.access import Caller

Statement = Select[*tuple[Any, ...]]

TERMS = (
    "type name price_cents credits validity_days billing_period category_ids"
    " min_commitment_periods weekly_booking_limit cancel_notice_days"
)
EXPORTED_COLUMNS: dict[type[Entity], str] = {
    User: "email name phone role locale email_verified_at created_at",
    AuthSession: "created_at expires_at",
    Notification: "title body created_at read_at",
    Membership: "studio_id joined_at",
    Booking: "membership_id entitlement_id status complimentary created_at cancelled_at",
    WaitlistEntry: "membership_id created_at",
    StandingBooking: "membership_id weekday first_day last_day created_at",
    Entitlement: "membership_id name credits_total credits_used valid_from valid_until revoked_at",
    Purchase: "studio_id name amount_cents status payment_kind created_at paid_at refunded_at",
    PaymentAttempt: "purchase_id payment_method_id kind status failure_reason created_at",
    DirectDebit: (
        "purchase_id mandate_id reference status amount_cents announced_date"
        " return_code returned_at"
    ),
    Refund: "purchase_id method created_at",
    Withdrawal: "purchase_id status requested_at",
    Subscription: (
        f"studio_id {TERMS} status start_date next_billing_date commitment_ends_at"
        " cancel_requested_at ends_on"
    ),
    SubscriptionPause: "subscription_id first_day last_day",
    ClientAction: (
        "kind reason entitlement_id purchase_id subscription_id credits_delta valid_until"
        " created_at"
    ),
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
    EventSeries: "category_id title weekdays interval_weeks first_day last_day start_time timezone",
    Closure: "first_day last_day reason",
    SepaBatch: "reference status collection_date debit_count total_cents created_at sent_at",
}


def select_exported_columns(model: type[Entity], *conditions: ColumnElement[bool]) -> Statement:
    columns = [getattr(model, name) for name in EXPORTED_COLUMNS[model].split()]
    return select(model.id, *columns).where(*conditions)


def build_account_statements(user_id: UUID) -> dict[str, Statement]:
    return {
        "sessions": select_exported_columns(AuthSession, AuthSession.user_id == user_id),
        "notifications": select_exported_columns(Notification, Notification.user_id == user_id),
        "emailOptOuts": select(EmailOptOut.topic).where(EmailOptOut.user_id == user_id),
        "calendarFeeds": select(CalendarFeed.last_fetched_at).where(
            CalendarFeed.user_id == user_id
        ),
    }


def build_client_statements(user_id: UUID) -> dict[str, Statement]:
    membership_ids = select(Membership.id).where(Membership.client_id == user_id)
    purchase_ids = select(Purchase.id).where(Purchase.membership_id.in_(membership_ids))
    subscription_ids = select(Subscription.id).where(Subscription.membership_id.in_(membership_ids))
    method_ids = select(PaymentMethod.id).where(PaymentMethod.user_id == user_id)

    def select_own_rows(model: type[Entity]) -> Statement:
        return select_exported_columns(model, model.__table__.c.membership_id.in_(membership_ids))

    def select_purchase_rows(model: type[Entity]) -> Statement:
        return select_exported_columns(model, model.__table__.c.purchase_id.in_(purchase_ids))

    def select_own_rows_with_event(model: type[Entity]) -> Statement:
        statement = select_own_rows(model).join(Event).order_by(Event.start_at)
        return statement.add_columns(Event.title, Event.start_at)

    return {
        "memberships": select_exported_columns(Membership, Membership.client_id == user_id)
        .join(Studio)
        .add_columns(Studio.name.label("studio_name")),
        "bookings": select_own_rows_with_event(Booking),
        "waitlistEntries": select_own_rows_with_event(WaitlistEntry),
        "standingBookings": select_own_rows(StandingBooking)
        .join(EventSeries)
        .add_columns(EventSeries.title),
        "credits": select_own_rows(Entitlement),
        "purchases": select_own_rows(Purchase),
        "paymentAttempts": select_purchase_rows(PaymentAttempt),
        "directDebits": select_purchase_rows(DirectDebit),
        "refunds": select_purchase_rows(Refund),
        "withdrawals": select_purchase_rows(Withdrawal),
        "subscriptions": select_own_rows(Subscription),
        "pauses": select_exported_columns(
            SubscriptionPause, SubscriptionPause.subscription_id.in_(subscription_ids)
        ),
        # The coach's note is private, and so is its existence.
        "coachActions": select_own_rows(ClientAction).where(
            ClientAction.kind != ClientActionKind.NOTE_UPDATED
        ),
        "paymentMethods": select_exported_columns(PaymentMethod, PaymentMethod.user_id == user_id),
        "mandates": select_exported_columns(
            SepaMandate, SepaMandate.payment_method_id.in_(method_ids)
        ),
        "receipts": select_purchase_rows(Receipt),
    }


def build_coach_statements(studio_id: UUID) -> dict[str, Statement]:
    """Leaves out the clients' records, which the studio's CSV exports hold."""
    return {
        "studios": select_exported_columns(Studio, Studio.id == studio_id),
        "bankAccounts": select_exported_columns(SepaCreditor, SepaCreditor.studio_id == studio_id),
        "categories": select_exported_columns(Category, Category.studio_id == studio_id),
        "products": select_exported_columns(Product, Product.studio_id == studio_id),
        "classes": select_exported_columns(Event, Event.studio_id == studio_id),
        "series": select_exported_columns(EventSeries, EventSeries.studio_id == studio_id),
        "closures": select_exported_columns(Closure, Closure.studio_id == studio_id),
        "debitBatches": select_exported_columns(SepaBatch, SepaBatch.studio_id == studio_id),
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
    ) | build_account_statements(caller.user_id)
    profile_statement = select_exported_columns(User, User.id == caller.user_id)
    (profile,) = await fetch_records(transaction, profile_statement)
    sections = {
        name: await fetch_records(transaction, statement) for name, statement in statements.items()
    }
    return to_json({"exportedAt": transaction.now, "profile": profile, **sections}, indent=2)
