"""The invariants of spots, credits and money.

Each is one statement that selects the ids of the rows that violate it. A statement reads one
snapshot and takes no row lock, so the result is exact while the API and the workers run.
"""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine

# The first word of each name is the kind of row that the selected ids identify.
VIOLATION_QUERIES = {
    "event_booked_count": """
        SELECT events.id FROM events
        LEFT JOIN bookings ON bookings.event_id = events.id AND bookings.status <> 'cancelled'
        GROUP BY events.id HAVING events.booked_count <> count(bookings.id)
    """,
    "entitlement_credits_used": """
        SELECT entitlements.id FROM entitlements
        LEFT JOIN bookings ON bookings.entitlement_id = entitlements.id AND bookings.holds_credit
        GROUP BY entitlements.id HAVING entitlements.credits_used <> count(bookings.id)
    """,
    "booking_without_credit": """
        SELECT id FROM bookings
        WHERE status <> 'cancelled' AND NOT complimentary AND NOT holds_credit
    """,
    "booking_in_cancelled_event": """
        SELECT bookings.id FROM bookings JOIN events ON events.id = bookings.event_id
        WHERE events.status = 'cancelled'
            AND (bookings.status <> 'cancelled' OR bookings.holds_credit)
    """,
    "booking_owner": """
        SELECT bookings.id FROM bookings
        JOIN events ON events.id = bookings.event_id
        JOIN memberships ON memberships.id = bookings.membership_id
        LEFT JOIN entitlements ON entitlements.id = bookings.entitlement_id
        WHERE events.studio_id <> memberships.studio_id
            OR entitlements.membership_id <> bookings.membership_id
    """,
    "purchase_attempts": """
        SELECT purchases.id FROM purchases
        LEFT JOIN (
            SELECT purchase_id,
                count(*) FILTER (WHERE status = 'succeeded') AS succeeded_count,
                count(*) FILTER (WHERE status = 'pending') AS pending_count
            FROM payment_attempts GROUP BY purchase_id
        ) AS attempts ON attempts.purchase_id = purchases.id
        WHERE CASE purchases.status
            WHEN 'paid' THEN succeeded_count = 1 AND pending_count = 0
            WHEN 'pending' THEN succeeded_count = 0 AND pending_count = 1
            WHEN 'failed' THEN coalesce(succeeded_count + pending_count, 0) = 0
            WHEN 'refunded' THEN coalesce(succeeded_count + pending_count, 0) <= 1
        END IS NOT TRUE
    """,
    "purchase_without_entitlement": """
        SELECT id FROM purchases
        WHERE status = 'paid' AND subscription_id IS NULL
            AND NOT EXISTS (SELECT FROM entitlements WHERE purchase_id = purchases.id)
    """,
    "entitlement_not_revoked": """
        SELECT entitlements.id FROM entitlements
        JOIN purchases ON purchases.id = entitlements.purchase_id
        WHERE entitlements.revoked_at IS NULL
            AND (purchases.status IN ('failed', 'refunded') OR purchases.owed_since IS NOT NULL)
    """,
    "purchase_receipt_total": """
        SELECT purchases.id FROM purchases
        LEFT JOIN receipts ON receipts.purchase_id = purchases.id
        GROUP BY purchases.id
        HAVING coalesce(sum(receipts.amount_cents), 0)
            <> CASE purchases.status WHEN 'paid' THEN purchases.amount_cents ELSE 0 END
    """,
    "purchase_refund": """
        SELECT purchases.id FROM purchases
        LEFT JOIN refunds ON refunds.purchase_id = purchases.id AND refunds.retry_at IS NULL
        WHERE (purchases.status = 'refunded') <> (refunds.id IS NOT NULL)
    """,
    "subscription_billed_periods": """
        SELECT subscriptions.id FROM subscriptions
        LEFT JOIN purchases ON purchases.subscription_id = subscriptions.id
        GROUP BY subscriptions.id
        HAVING subscriptions.billed_period_count <> count(purchases.id)
            OR subscriptions.billed_period_count <> max(purchases.period_index) + 1
    """,
    "attempt_debit": """
        SELECT attempts.id FROM payment_attempts AS attempts
        JOIN purchases ON purchases.id = attempts.purchase_id
        LEFT JOIN direct_debits AS debits ON debits.attempt_id = attempts.id
        WHERE attempts.kind = 'sepa' AND (
            debits.amount_cents = purchases.amount_cents
            AND attempts.status = CASE
                WHEN debits.status IN ('ready', 'batched', 'sent') THEN 'pending'
                WHEN debits.status = 'paid' THEN 'succeeded'
                ELSE 'failed'
            END
        ) IS NOT TRUE
    """,
    # A discarded or rejected batch has handed its debits back.
    "batch_totals": """
        SELECT batches.id FROM sepa_batches AS batches
        LEFT JOIN direct_debits AS debits ON debits.batch_id = batches.id
        WHERE batches.status IN ('unsent', 'sent')
        GROUP BY batches.id
        HAVING batches.debit_count <> count(debits.id)
            OR batches.total_cents <> coalesce(sum(debits.amount_cents), 0)
    """,
    # Numbers are unique, so a count that equals the highest number leaves no gap.
    "studio_receipt_numbers": """
        SELECT DISTINCT studio_id FROM receipt_counters
        FULL JOIN (
            SELECT studio_id, split_part(number, '-', 1)::int AS year,
                count(*) AS receipt_count, max(split_part(number, '-', 2)::int) AS highest_number
            FROM receipts GROUP BY 1, 2
        ) AS series USING (studio_id, year)
        WHERE (receipt_count = last_number AND highest_number = last_number) IS NOT TRUE
    """,
}


async def find_violations(engine: AsyncEngine) -> dict[str, list[UUID]]:
    """Maps the name of each violated invariant to the ids of its rows."""
    violations: dict[str, list[UUID]] = {}
    async with engine.connect() as connection:
        for name, query in VIOLATION_QUERIES.items():
            if row_ids := sorted(await connection.scalars(text(query))):
                violations[name] = row_ids
    return violations
