"""Compares a bank file with the studio's debits. Nothing is written."""

import asyncio
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, any_, literal, select, union
from sqlalchemy.dialects.postgresql import ARRAY

from rondo.context import Transaction
from rondo.errors import PayloadTooLargeError
from rondo.models.sepa import BatchStatus, DebitStatus, DirectDebit, SepaBatch, SepaMandate
from rondo.schemas.sepa_batches import DebitResponse
from rondo.schemas.sepa_returns import (
    MatchedReturn,
    MismatchCause,
    RejectedBatch,
    ReturnsPreviewResponse,
    UnmatchedReturn,
)
from rondo.services.access import StudioAccess
from rondo.services.dates import get_local_date
from rondo.services.sepa.bank_reports import (
    BankReport,
    ReportedRejection,
    ReportedReturn,
    read_bank_report,
)
from rondo.services.sepa.batch_lists import is_batch_settled
from rondo.services.sepa.debit_lists import SELECT_DEBITS
from rondo.services.sepa.return_codes import DUPLICATE_FILE_CODES, get_return_reason
from rondo.services.sepa.return_matching import Candidate, CandidateIndex

MAX_BANK_FILE_BYTES = 20 * 1024 * 1024


def match_any(references: Iterable[str | None]) -> ColumnElement[Any]:
    return any_(literal([reference for reference in references if reference], ARRAY(Text)))


async def load_candidates(
    transaction: Transaction, studio: StudioAccess, report: BankReport
) -> list[Candidate]:
    debit_references = {item.debit_reference for item in report.returns}
    mandate_references = {
        item.mandate_reference for item in report.returns if item.debit_reference is None
    }
    batch_references = {item.batch_reference for item in report.rejections}
    statement = (
        SELECT_DEBITS.join(SepaBatch, SepaBatch.id == DirectDebit.batch_id)
        .add_columns(
            SepaMandate.reference.label("mandate_reference"),
            SepaBatch.reference.label("batch_reference"),
            SepaBatch.collection_date,
            SepaBatch.sent_at,
        )
        .where(SepaBatch.studio_id == studio.studio_id, SepaMandate.studio_id == studio.studio_id)
    )
    # Unlike OR, a union lets each branch use its own index.
    rows = await transaction.session.execute(
        union(
            statement.where(DirectDebit.reference == match_any(debit_references)),
            statement.where(SepaMandate.reference == match_any(mandate_references)),
            statement.where(SepaBatch.reference == match_any(batch_references)),
        )
    )
    return [
        Candidate(
            debit=DebitResponse.model_validate(row),
            mandate_reference=row.mandate_reference,
            batch_reference=row.batch_reference,
            collection_date=row.collection_date,
            sent_on=get_local_date(row.sent_at, studio.timezone) if row.sent_at else None,
        )
        for row in rows
    ]


async def load_rejected_batches(
    transaction: Transaction, studio: StudioAccess, report: BankReport
) -> dict[str | None, SepaBatch]:
    batches = await transaction.session.scalars(
        select(SepaBatch).where(
            SepaBatch.studio_id == studio.studio_id,
            SepaBatch.reference == match_any(item.batch_reference for item in report.rejections),
        )
    )
    return {batch.reference: batch for batch in batches}


class PreviewBuilder:
    """Lists each debit and batch once, however often the file reports it."""

    def __init__(self, candidates: list[Candidate]) -> None:
        self.index = CandidateIndex(candidates)
        self.matches: dict[UUID, MatchedReturn] = {}
        self.rejected_batches: dict[UUID, RejectedBatch] = {}
        self.recorded_ids: set[UUID] = set()
        self.unmatched: list[UnmatchedReturn] = []

    def add_match(self, debit: DebitResponse, code: str | None) -> None:
        if debit.status is DebitStatus.RETURNED:
            self.recorded_ids.add(debit.id)
        elif debit.id not in self.matches:
            self.matches[debit.id] = MatchedReturn(debit=debit, reason=get_return_reason(code))

    def add_return(self, reported: ReportedReturn) -> None:
        match = self.index.match_return(reported)
        if isinstance(match, Candidate):
            self.add_match(match.debit, reported.code)
            return
        self.unmatched.append(
            UnmatchedReturn(
                cause=match,
                reference=reported.debit_reference or reported.mandate_reference,
                debtor_name=reported.debtor_name,
                amount_cents=reported.amount_cents,
                booking_date=reported.booking_date,
                code=reported.code,
            )
        )

    def add_unmatched_rejection(self, rejection: ReportedRejection, cause: MismatchCause) -> None:
        self.unmatched.append(
            UnmatchedReturn(
                cause=cause,
                reference=rejection.batch_reference,
                debtor_name=None,
                amount_cents=None,
                booking_date=None,
                code=rejection.code,
            )
        )

    def add_rejection(
        self, transaction: Transaction, rejection: ReportedRejection, batch: SepaBatch | None
    ) -> None:
        if batch is None:
            self.add_unmatched_rejection(rejection, MismatchCause.NOT_FOUND)
        elif rejection.code in DUPLICATE_FILE_CODES:
            self.add_unmatched_rejection(rejection, MismatchCause.DUPLICATE_FILE)
        elif batch.status is BatchStatus.UNSENT:
            self.add_unmatched_rejection(rejection, MismatchCause.BATCH_NOT_SENT)
        elif batch.status is not BatchStatus.SENT:
            self.recorded_ids.add(batch.id)
        elif is_batch_settled(transaction, batch):
            # The purchases are already paid, which only a return reverses.
            for candidate in self.index.by_batch.get(batch.reference, []):
                self.add_match(candidate.debit, rejection.code)
        else:
            self.rejected_batches[batch.id] = RejectedBatch(
                batch_id=batch.id,
                collection_date=batch.collection_date,
                total_cents=batch.total_cents,
            )


async def preview_returns(
    transaction: Transaction, studio: StudioAccess, content: bytes
) -> ReturnsPreviewResponse:
    if len(content) > MAX_BANK_FILE_BYTES:
        message = f"The file exceeds {MAX_BANK_FILE_BYTES} bytes"
        raise PayloadTooLargeError("payload_too_large", message)
    report = await asyncio.to_thread(read_bank_report, content)

    builder = PreviewBuilder(await load_candidates(transaction, studio, report))
    for reported in report.returns:
        builder.add_return(reported)
    batches = await load_rejected_batches(transaction, studio, report)
    for rejection in dict.fromkeys(report.rejections):
        builder.add_rejection(transaction, rejection, batches.get(rejection.batch_reference))
    return ReturnsPreviewResponse(
        matches=sorted(builder.matches.values(), key=lambda match: match.debit.client_name),
        rejected_batches=list(builder.rejected_batches.values()),
        unmatched=builder.unmatched,
        already_recorded_count=len(builder.recorded_ids),
        credited_cents=sum(credit.amount_cents for credit in report.batch_credits),
    )
