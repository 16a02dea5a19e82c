"""Decides which debit a reported return means. Anything short of one certain debit is refused."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from rondo.models.sepa import DebitStatus
from rondo.schemas.sepa_batches import DebitResponse
from rondo.schemas.sepa_returns import MismatchCause
from rondo.services.sepa.bank_reports import ReportedReturn
from rondo.services.sepa.references import BATCH_PREFIX

MAX_RETURN_FEE_CENTS = 1500

# Days from the collection to the booking of its return, with a margin for the banks' delays.
RETURN_WINDOW_DAYS = 14
REFUND_WINDOW_DAYS = {"MD06": 70, "MD01": 410}


@dataclass(frozen=True)
class Candidate:
    debit: DebitResponse
    mandate_reference: str
    batch_reference: str
    collection_date: date
    # The day on which the coach marked the batch as sent, before or after `collection_date`.
    sent_on: date | None


def has_plausible_amount(reported: ReportedReturn, candidate: Candidate) -> bool:
    if reported.amount_cents is None:
        return True
    return 0 <= reported.amount_cents - candidate.debit.amount_cents <= MAX_RETURN_FEE_CENTS


def has_plausible_date(reported: ReportedReturn, candidate: Candidate) -> bool:
    if candidate.sent_on is None or reported.booking_date is None:
        return True
    earliest_date = min(candidate.sent_on, candidate.collection_date)
    latest_date = max(candidate.sent_on, candidate.collection_date)
    window_days = REFUND_WINDOW_DAYS.get(reported.code or "", RETURN_WINDOW_DAYS)
    return (
        earliest_date <= reported.booking_date
        and (reported.booking_date - latest_date).days <= window_days
    )


def is_for_other_batch(reported: ReportedReturn, candidate: Candidate) -> bool:
    """A debit can move from a rejected batch to a new one. A bank's own batch id says nothing."""
    reference = reported.batch_reference or ""
    return reference.startswith(f"{BATCH_PREFIX}-") and reference != candidate.batch_reference


def match_by_reference(
    reported: ReportedReturn, candidate: Candidate | None
) -> Candidate | MismatchCause:
    if candidate is None:
        return MismatchCause.NOT_FOUND
    is_same_mandate = reported.mandate_reference in (None, candidate.mandate_reference)
    is_partial = (
        reported.amount_cents is not None and reported.amount_cents < candidate.debit.amount_cents
    )
    if not is_same_mandate or is_for_other_batch(reported, candidate) or is_partial:
        return MismatchCause.DETAILS_DIFFER
    return candidate


def match_by_mandate(
    reported: ReportedReturn, candidates: Sequence[Candidate]
) -> Candidate | MismatchCause:
    """Returned debits stay candidates, or a second import would match another debit."""
    plausible = [
        candidate
        for candidate in candidates
        if has_plausible_amount(reported, candidate)
        and has_plausible_date(reported, candidate)
        and not is_for_other_batch(reported, candidate)
    ]
    if len(plausible) > 1:
        return MismatchCause.AMBIGUOUS
    if plausible:
        return plausible[0]
    return MismatchCause.DETAILS_DIFFER if candidates else MismatchCause.NOT_FOUND


class CandidateIndex:
    def __init__(self, candidates: Sequence[Candidate]) -> None:
        self.by_reference = {candidate.debit.reference: candidate for candidate in candidates}
        self.by_mandate: dict[str | None, list[Candidate]] = {}
        self.by_batch: dict[str, list[Candidate]] = {}
        for candidate in candidates:
            self.by_batch.setdefault(candidate.batch_reference, []).append(candidate)
            self.by_mandate.setdefault(candidate.mandate_reference, []).append(candidate)

    def match_return(self, reported: ReportedReturn) -> Candidate | MismatchCause:
        if reported.debit_reference is not None:
            match = match_by_reference(reported, self.by_reference.get(reported.debit_reference))
        else:
            match = match_by_mandate(reported, self.by_mandate.get(reported.mandate_reference, []))
        if isinstance(match, MismatchCause):
            return match
        if match.debit.status is DebitStatus.BATCHED:
            return MismatchCause.BATCH_NOT_SENT
        return match if reported.is_booked else MismatchCause.NOT_BOOKED
