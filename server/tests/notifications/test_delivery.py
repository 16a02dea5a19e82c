import asyncio
from dataclasses import replace
from datetime import UTC, datetime

from dev.jobs import run_due_jobs
from rondo.adapters.mailer import MailDeliveryError, RecipientRefusedError
from rondo.models.notifications import QueuedEmail
from rondo.models.users import Locale
from rondo.services.notifications.delivery import (
    MAX_REFUSED_ATTEMPT_COUNT,
    deliver_email,
    lease_due_emails,
)
from tests.support.notifications import send_notification
from tests.support.processes import (
    enqueue_job_scan,
    load_process_stand_ins,
    run_worker_process,
    wait_until,
)


class FailingMailer:
    def __init__(self, error_class=MailDeliveryError):
        self.error_class = error_class

    async def send_email(self, email):
        raise self.error_class


def use_mailer(context, mailer):
    context.adapters = replace(context.adapters, mailer=mailer)
    return mailer


async def create_queued_email(factory, **overrides):
    defaults = {
        "recipient": "camille@example.com",
        "locale": Locale.EN,
        "subject": "Class moved",
        "body": "It now starts at 19:00.",
        "next_attempt_at": factory.now,
    }
    return await factory.insert_row(QueuedEmail, defaults, overrides)


async def scan_emails(context):
    async with context.begin_transaction() as transaction:
        return await lease_due_emails(transaction)


async def test_email_is_sent_once(context, factory, mailer, clock):
    await create_queued_email(factory)

    await run_due_jobs(context)
    clock.advance(hours=1)
    await run_due_jobs(context)

    assert [email.subject for email in mailer.list_emails()] == ["Class moved"]


async def test_email_is_in_the_recipients_language(context, factory, coach, mailer):
    client = await factory.create_client(coach.studio, locale=Locale.FR)
    await send_notification(context, client)

    await run_due_jobs(context)

    (email,) = mailer.list_emails(client.user.email)
    assert email.subject == "2 crédits expirent bientôt"
    assert "Envoyé par Rondo" in email.html


async def test_html_escapes_user_text(context, factory, mailer):
    await create_queued_email(factory, subject="<i>Yoga</i>", body="<script>x</script> & co")

    await run_due_jobs(context)

    (email,) = mailer.list_emails()
    assert "&lt;script&gt;x&lt;/script&gt; &amp; co" in email.html
    assert "<i>" not in email.html


async def test_html_keeps_line_breaks(context, factory, mailer):
    await create_queued_email(factory, body="Bring a mat\nand a towel")

    await run_due_jobs(context)

    assert "Bring a mat<br />and a towel" in mailer.list_emails()[0].html


async def test_subject_is_one_line(context, factory, mailer):
    await create_queued_email(factory, subject="Yoga\r\nBcc: other@example.com")

    await run_due_jobs(context)

    assert mailer.list_emails()[0].subject == "Yoga Bcc: other@example.com"


async def test_parallel_workers_send_an_email_once(context, factory, mailer):
    queued_email = await create_queued_email(factory)

    await asyncio.gather(*(deliver_email(context, queued_email.id) for _ in range(8)))

    assert len(mailer.list_emails()) == 1


async def test_scan_skips_an_enqueued_email(context, factory):
    await create_queued_email(factory)
    await scan_emails(context)

    assert await scan_emails(context) == []


async def test_scan_finds_an_email_whose_task_was_lost(context, factory, clock):
    queued_email = await create_queued_email(factory)
    await scan_emails(context)

    clock.advance(minutes=5)

    assert await scan_emails(context) == [queued_email.id]


async def test_retry_delay_grows(context, factory, clock):
    use_mailer(context, FailingMailer())
    queued_email = await create_queued_email(factory)
    delays = []

    for _ in range(6):
        await run_due_jobs(context)
        next_attempt_at = (await factory.reload_row(queued_email)).next_attempt_at
        delays.append((next_attempt_at - clock.get_now()).total_seconds())
        clock.set_now(next_attempt_at)

    assert delays == [10, 30, 60, 300, 900, 900]


async def test_email_survives_an_outage_of_any_length(context, factory, mailer, clock):
    await create_queued_email(factory, attempt_count=10 * MAX_REFUSED_ATTEMPT_COUNT)
    use_mailer(context, FailingMailer())
    await run_due_jobs(context)

    use_mailer(context, mailer)
    clock.advance(minutes=15)
    await run_due_jobs(context)

    assert len(mailer.list_emails()) == 1


async def test_refused_recipient_is_retried(context, factory):
    use_mailer(context, FailingMailer(RecipientRefusedError))
    queued_email = await create_queued_email(factory)

    await run_due_jobs(context)

    assert (await factory.reload_row(queued_email)).attempt_count == 1


async def test_refused_recipient_is_abandoned_after_the_last_attempt(context, factory):
    use_mailer(context, FailingMailer(RecipientRefusedError))
    await create_queued_email(factory, attempt_count=MAX_REFUSED_ATTEMPT_COUNT - 1)

    await run_due_jobs(context)

    assert await factory.list_rows(QueuedEmail) == []


async def test_celery_worker_delivers_a_queued_email(database_url, factory):
    await create_queued_email(factory, next_attempt_at=datetime(2020, 1, 1, tzinfo=UTC))
    process_mailer = load_process_stand_ins(database_url).mailer

    async with run_worker_process(database_url):
        enqueue_job_scan(database_url, "deliver_emails")
        emails = await wait_until(lambda: process_mailer.list_emails("camille@example.com"))

    assert [email.subject for email in emails] == ["Class moved"]
