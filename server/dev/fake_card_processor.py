import sqlite3
from contextlib import closing
from enum import StrEnum
from pathlib import Path
from typing import Any

from rondo.adapters.card_processor import (
    CardDetails,
    CardRejectedError,
    CardToken,
    Charge,
    ProcessorTimeoutError,
)


class Outcome(StrEnum):
    SUCCEED = "succeed"
    DECLINE = "decline"
    # The charge succeeds at the processor, but the call times out.
    TIME_OUT = "time_out"
    FAIL_RENEWAL = "fail_renewal"


TEST_CARDS = {
    "4242424242424242": ("Visa", Outcome.SUCCEED),
    "5555555555554444": ("Mastercard", Outcome.SUCCEED),
    "4000000000000002": ("Visa", Outcome.DECLINE),
    "4000000000000119": ("Visa", Outcome.TIME_OUT),
    "4000000000000341": ("Visa", Outcome.FAIL_RENEWAL),
}

TABLE_DEFINITIONS = (
    "charges (key TEXT PRIMARY KEY, amount_cents INTEGER, decline_reason TEXT)",
    "refunds (key TEXT PRIMARY KEY, transaction_id TEXT, amount_cents INTEGER)",
    "forced_outcome (id INTEGER PRIMARY KEY, outcome TEXT)",
)


class FakeCardProcessor:
    """Accepts only TEST_CARDS. Its ledger is a SQLite file, so it outlives a killed process."""

    def __init__(self, ledger_path: Path) -> None:
        self._ledger_path = ledger_path
        for table_definition in TABLE_DEFINITIONS:
            self._execute_sql(f"CREATE TABLE IF NOT EXISTS {table_definition}")

    async def tokenize_card(self, *, idempotency_key: str, card: CardDetails) -> CardToken:
        if card.number not in TEST_CARDS:
            raise CardRejectedError("card.number is not a test card")
        brand, outcome = TEST_CARDS[card.number]
        return CardToken(f"{outcome}:{idempotency_key}", brand, card.number[-4:])

    async def create_charge(
        self, *, idempotency_key: str, token: str, amount_cents: int, is_renewal: bool
    ) -> Charge:
        if existing_charge := await self.find_charge(idempotency_key=idempotency_key):
            return existing_charge
        outcome = self.get_forced_outcome() or Outcome(token.partition(":")[0])
        is_declined = outcome is Outcome.DECLINE or (outcome is Outcome.FAIL_RENEWAL and is_renewal)
        decline_reason = "insufficient_funds" if is_declined else None
        self._execute_sql(
            "INSERT OR IGNORE INTO charges VALUES (?, ?, ?)",
            (idempotency_key, amount_cents, decline_reason),
        )
        if outcome is Outcome.TIME_OUT:
            raise ProcessorTimeoutError
        return Charge(f"ch_{idempotency_key}", decline_reason)

    async def find_charge(self, *, idempotency_key: str) -> Charge | None:
        rows = self._execute_sql(
            "SELECT decline_reason FROM charges WHERE key = ?", (idempotency_key,)
        )
        return Charge(f"ch_{idempotency_key}", rows[0][0]) if rows else None

    async def refund_charge(
        self, *, idempotency_key: str, transaction_id: str, amount_cents: int
    ) -> None:
        self._execute_sql(
            "INSERT OR IGNORE INTO refunds VALUES (?, ?, ?)",
            (idempotency_key, transaction_id, amount_cents),
        )
        if self.get_forced_outcome() is Outcome.TIME_OUT:
            raise ProcessorTimeoutError

    def force_outcome(self, outcome: Outcome | None) -> None:
        """Overrides every card's own outcome, until called with None."""
        self._execute_sql("INSERT OR REPLACE INTO forced_outcome VALUES (1, ?)", (outcome,))

    def get_forced_outcome(self) -> Outcome | None:
        rows = self._execute_sql("SELECT outcome FROM forced_outcome WHERE outcome IS NOT NULL")
        return Outcome(rows[0][0]) if rows else None

    def list_charged_amounts(self) -> list[int]:
        rows = self._execute_sql("SELECT amount_cents FROM charges WHERE decline_reason IS NULL")
        return [amount_cents for (amount_cents,) in rows]

    def list_refunded_amounts(self) -> list[int]:
        return [row[0] for row in self._execute_sql("SELECT amount_cents FROM refunds")]

    def _execute_sql(self, sql: str, parameters: tuple[object, ...] = ()) -> list[Any]:
        with closing(sqlite3.connect(self._ledger_path, timeout=30)) as connection, connection:
            connection.execute("PRAGMA synchronous = OFF")
            return connection.execute(sql, parameters).fetchall()
