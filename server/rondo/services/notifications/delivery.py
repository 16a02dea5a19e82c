"""Sends queued e-mails, at least once: a row is deleted only after the mail server accepts it."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy import or_, select, update

from rondo.adapters.mailer import Email, MailDeliveryError, RecipientRefusedError
from rondo.context import Context, Transaction
from rondo.models.notifications import QueuedEmail
from rondo.services.notifications.messages import render_message

SCAN_LIMIT = 200
LEASE_DURATION = timedelta(minutes=5)
# The last delay repeats for as long as an outage lasts.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 30, 60, 300, 900)]
# About three days. A misconfigured relay also refuses recipients, and must have time to be fixed.
MAX_REFUSED_ATTEMPT_COUNT = 300

TEMPLATES = Environment(loader=PackageLoader("rondo"), autoescape=True, undefined=StrictUndefined)

logger = structlog.get_logger()


def render_email(queued_email: QueuedEmail) -> Email:
    # A line break in a header value would start another header.
    subject = " ".join(queued_email.subject.split())
    html = TEMPLATES.get_template("email.html").render(
        locale=queued_email.locale,
        subject=subject,
        paragraphs=queued_email.body.strip().split("\n\n"),
        frame=render_message("email_frame", queued_email.locale, {}),
    )
    return Email(queued_email.recipient, subject, queued_email.body, html)


async def lease_due_emails(transaction: Transaction) -> Sequence[UUID]:
    """The lease keeps a slow mail server from filling the task queue with duplicates."""
    due_ids = (
        await transaction.session.scalars(
            select(QueuedEmail.id)
            .where(
                QueuedEmail.next_attempt_at <= transaction.now,
                or_(
                    QueuedEmail.leased_until.is_(None), QueuedEmail.leased_until <= transaction.now
                ),
            )
            .order_by(QueuedEmail.next_attempt_at)
            .limit(SCAN_LIMIT)
            .with_for_update(skip_locked=True)
        )
    ).all()
    if due_ids:
        await transaction.session.execute(
            update(QueuedEmail)
            .where(QueuedEmail.id.in_(due_ids))
            .values(leased_until=transaction.now + LEASE_DURATION)
        )
    return due_ids


async def deliver_email(context: Context, email_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        queued_email = await transaction.session.scalar(
            select(QueuedEmail)
            .where(QueuedEmail.id == email_id, QueuedEmail.next_attempt_at <= transaction.now)
            .with_for_update(skip_locked=True)
        )
        if queued_email is None:
            return
        try:
            await context.adapters.mailer.send_email(render_email(queued_email))
        except MailDeliveryError as error:
            await record_failure(transaction, queued_email, error)
        else:
            await transaction.session.delete(queued_email)


async def record_failure(
    transaction: Transaction, queued_email: QueuedEmail, error: MailDeliveryError
) -> None:
    retry_delay = RETRY_DELAYS[min(queued_email.attempt_count, len(RETRY_DELAYS) - 1)]
    queued_email.attempt_count += 1
    queued_email.next_attempt_at = transaction.now + retry_delay
    queued_email.leased_until = None
    is_abandoned = (
        isinstance(error, RecipientRefusedError)
        and queued_email.attempt_count >= MAX_REFUSED_ATTEMPT_COUNT
    )
    if is_abandoned:
        await transaction.session.delete(queued_email)
    logger.warning(
        "email_abandoned" if is_abandoned else "email_deferred",
        email_id=str(queued_email.id),
        attempt_count=queued_email.attempt_count,
        reason=str(error),
    )
