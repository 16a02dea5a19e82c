import pytest
from sqlalchemy import text

from rondo.services.consistency import VIOLATION_QUERIES, find_violations
from tests.support.processes import run_python

DEBIT_ATTEMPT = "(SELECT attempt_id FROM direct_debits WHERE id = :debit)"
# The violated invariant, the SQL that corrupts a row, and the SQL value of the id to report.
CORRUPTIONS = [
    (
        "event_booked_count",
        "UPDATE events SET booked_count = 1 WHERE id = :open_event",
        ":open_event",
    ),
    ("event_booked_count", "DELETE FROM bookings WHERE id = :booking", ":booked_event"),
    (
        "entitlement_credits_used",
        "UPDATE entitlements SET credits_used = credits_used + 1 WHERE id = :entitlement",
        ":entitlement",
    ),
    (
        "booking_without_credit",
        "UPDATE bookings SET holds_credit = false WHERE id = :booking",
        ":booking",
    ),
    (
        "booking_in_cancelled_event",
        "UPDATE events SET status = 'cancelled' WHERE id = :booked_event",
        ":booking",
    ),
    (
        "booking_owner",
        "UPDATE bookings SET membership_id = "
        "(SELECT id FROM memberships WHERE client_id = :added_client) WHERE id = :booking",
        ":booking",
    ),
    (
        "purchase_attempts",
        "DELETE FROM payment_attempts WHERE purchase_id = :purchase",
        ":purchase",
    ),
    (
        "purchase_attempts",
        "INSERT INTO payment_attempts (id, purchase_id, kind, status, created_at) "
        "VALUES (gen_random_uuid(), :purchase, 'card', 'succeeded', now())",
        ":purchase",
    ),
    (
        "purchase_attempts",
        "UPDATE purchases SET status = 'pending' WHERE id = :owed_purchase",
        ":owed_purchase",
    ),
    (
        "purchase_without_entitlement",
        "UPDATE entitlements SET purchase_id = NULL WHERE id = :entitlement",
        ":purchase",
    ),
    (
        "entitlement_not_revoked",
        "UPDATE entitlements SET revoked_at = NULL WHERE purchase_id = :owed_purchase",
        "(SELECT id FROM entitlements WHERE purchase_id = :owed_purchase)",
    ),
    (
        "purchase_receipt_total",
        "UPDATE receipts SET amount_cents = amount_cents - 1 WHERE purchase_id = :purchase",
        ":purchase",
    ),
    (
        "purchase_refund",
        "UPDATE purchases SET status = 'refunded' WHERE id = :purchase",
        ":purchase",
    ),
    (
        "purchase_refund",
        "INSERT INTO refunds (id, purchase_id, method, created_at) "
        "VALUES (gen_random_uuid(), :purchase, 'repaid', now())",
        ":purchase",
    ),
    (
        "subscription_billed_periods",
        "UPDATE subscriptions SET billed_period_count = 2 WHERE id = :subscription",
        ":subscription",
    ),
    ("attempt_debit", "UPDATE direct_debits SET status = 'paid' WHERE id = :debit", DEBIT_ATTEMPT),
    ("attempt_debit", "UPDATE direct_debits SET amount_cents = 1 WHERE id = :debit", DEBIT_ATTEMPT),
    (
        "batch_totals",
        "UPDATE sepa_batches SET total_cents = 1 WHERE id = :sent_batch",
        ":sent_batch",
    ),
    ("studio_receipt_numbers", "DELETE FROM receipts WHERE purchase_id = :purchase", ":studio"),
    (
        "studio_receipt_numbers",
        "UPDATE receipts SET number = '2027-0099' WHERE purchase_id = :purchase",
        ":studio",
    ),
    ("studio_receipt_numbers", "DELETE FROM receipt_counters WHERE studio_id = :studio", ":studio"),
]


@pytest.fixture
def execute_sql(context, studios):
    async def execute_with_studio_ids(sql):
        async with context.engine.begin() as connection:
            return await connection.execute(text(sql), studios.small.coach.values)

    return execute_with_studio_ids


async def run_command(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "PUBLIC_URL": settings.public_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "IBAN_ENCRYPTION_KEYS": settings.iban_encryption_keys.get_secret_value(),
    }
    async with run_python(["-m", "rondo.check_consistency"], **environment) as process:
        return await process.wait()


def test_every_invariant_has_a_corruption():
    assert {name for name, _, _ in CORRUPTIONS} == set(VIOLATION_QUERIES)


@pytest.mark.parametrize(
    ("name", "corruption", "expected_id_sql"), CORRUPTIONS, ids=[row[0] for row in CORRUPTIONS]
)
async def test_corrupt_row_is_reported(context, execute_sql, name, corruption, expected_id_sql):
    await execute_sql(corruption)

    expected_id = (await execute_sql(f"SELECT CAST({expected_id_sql} AS uuid)")).scalar_one()
    assert (await find_violations(context.engine))[name] == [expected_id]


@pytest.mark.usefixtures("studios")
async def test_command_exits_with_0_on_a_consistent_database(context):
    assert await run_command(context.settings) == 0


async def test_command_prints_the_id_and_exits_with_1(context, studios, execute_sql, capfd):
    await execute_sql("UPDATE events SET booked_count = 1 WHERE id = :open_event")

    assert await run_command(context.settings) == 1
    event_id = studios.small.coach.values["open_event"]
    assert f"event_booked_count {event_id}\n" in capfd.readouterr().out
