"""Sends through a real SMTP server on the loopback interface."""

from dataclasses import replace

import pytest

from dev.jobs import run_due_jobs
from rondo.adapters.mailer import Email, MailDeliveryError, RecipientRefusedError
from rondo.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from rondo.models.users import Locale
from tests.support.notifications import send_notification
from tests.support.processes import find_free_port
from tests.support.servers import run_smtp_server

EMAIL = Email("camille@example.com", "Class moved", "Text", "<p>HTML</p>")


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def smtp_mailer(context, port):
    settings = SmtpSettings(
        host="127.0.0.1", port=port, security="none", sender_address="rondo@example.com"
    )
    context.adapters = replace(context.adapters, mailer=SmtpMailer(settings))
    return context.adapters.mailer


@pytest.mark.usefixtures("smtp_mailer")
async def test_notification_arrives_as_text_and_html(context, factory, coach, port):
    client = await factory.create_client(coach.studio, locale=Locale.FR)
    await send_notification(context, client, name="Été <10>")

    with run_smtp_server(port) as messages:
        await run_due_jobs(context)

    (message,) = messages
    assert (message["From"], message["To"]) == ("Rondo <rondo@example.com>", client.user.email)
    assert message["Subject"] == "2 crédits expirent bientôt"
    assert "Été <10>" in message.get_body(["plain"]).get_content()
    assert "Été &lt;10&gt;" in message.get_body(["html"]).get_content()


@pytest.mark.usefixtures("smtp_mailer")
async def test_outage_delays_a_notification(context, client, clock, port):
    await send_notification(context, client)
    await run_due_jobs(context)

    clock.advance(seconds=10)
    with run_smtp_server(port) as messages:
        await run_due_jobs(context)

    assert [message["To"] for message in messages] == [client.user.email]


async def test_permanent_refusal_raises_recipient_refused(smtp_mailer, port):
    with run_smtp_server(port, "550 No such user"), pytest.raises(RecipientRefusedError):
        await smtp_mailer.send_email(EMAIL)


async def test_temporary_refusal_is_not_permanent(smtp_mailer, port):
    with run_smtp_server(port, "451 Try later"), pytest.raises(MailDeliveryError) as error_info:
        await smtp_mailer.send_email(EMAIL)

    assert not isinstance(error_info.value, RecipientRefusedError)


async def test_international_address_is_delivered(smtp_mailer, port):
    with run_smtp_server(port) as messages:
        await smtp_mailer.send_email(replace(EMAIL, recipient="zoé@müller.example.com"))

    assert len(messages) == 1


async def test_international_address_is_refused_without_smtputf8(smtp_mailer, port):
    with run_smtp_server(port, enable_SMTPUTF8=False), pytest.raises(RecipientRefusedError):
        await smtp_mailer.send_email(replace(EMAIL, recipient="zoé@example.com"))
