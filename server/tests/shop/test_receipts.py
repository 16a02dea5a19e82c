import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from rondo.models.notifications import QueuedEmail
from rondo.models.purchases import AttemptStatus, PaymentAttempt, PaymentKind, PurchaseStatus
from rondo.models.receipts import Receipt
from rondo.models.studios import Studio
from rondo.models.users import Locale
from rondo.services.billing.outcomes import apply_payment_failure, apply_payment_success
from rondo.services.shop.receipts import calculate_included_vat, issue_credit_note, issue_receipt
from tests.support.shop import create_purchase, list_items


@pytest.fixture
async def coach(factory):
    return await factory.create_coach(
        legal_name="Alma SARL",
        address="12 rue Oberkampf, Paris",
        tax_number="FR40303265045",
        vat_basis_points=2000,
    )


@pytest.fixture
async def purchase(factory, client):
    return await create_purchase(factory, client)


async def issue_documents(context, purchase, *issuers):
    for issue_document in issuers:
        async with context.begin_transaction() as transaction:
            await issue_document(transaction, purchase)


async def update_studio(context, **values):
    async with context.begin_transaction() as transaction:
        await transaction.session.execute(update(Studio).values(**values))


async def list_numbers(factory):
    return sorted(receipt.number for receipt in await factory.list_rows(Receipt))


@pytest.mark.parametrize(
    ("amount_cents", "vat_basis_points", "expected_cents"),
    [(7500, 2000, 1250), (1999, 1900, 319), (1000, 550, 52), (3, 2000, 1), (7500, 0, 0)],
)
def test_included_vat_rounds_half_up(amount_cents, vat_basis_points, expected_cents):
    assert calculate_included_vat(amount_cents, vat_basis_points) == expected_cents


async def test_receipt_keeps_the_seller_details_of_its_date(api, context, client, purchase):
    await issue_documents(context, purchase, issue_receipt)
    await update_studio(context, legal_name="Renamed", vat_basis_points=550)

    (receipt,) = await list_items(api, client, f"/purchases/{purchase.id}/receipts")

    expected_fields = {
        "number": "2027-0001",
        "sellerName": "Alma SARL",
        "sellerTaxNumber": "FR40303265045",
        "netCents": 6250,
        "vatCents": 1250,
    }
    assert receipt.items() >= expected_fields.items()


async def test_issuing_twice_creates_one_receipt(context, factory, purchase):
    await issue_documents(context, purchase, issue_receipt, issue_receipt)

    assert await list_numbers(factory) == ["2027-0001"]


async def test_free_purchase_gets_no_receipt(context, factory, client):
    purchase = await create_purchase(factory, client, amount_cents=0)

    await issue_documents(context, purchase, issue_receipt)

    assert await list_numbers(factory) == []


async def test_concurrent_receipts_have_consecutive_numbers(context, factory, client):
    purchases = [await create_purchase(factory, client) for _ in range(20)]

    await asyncio.gather(*(issue_documents(context, row, issue_receipt) for row in purchases))

    assert await list_numbers(factory) == [f"2027-{index:04d}" for index in range(1, 21)]


async def test_rollback_leaves_no_gap(context, factory, purchase):
    async def issue_receipt_then_fail(transaction, purchase):
        await issue_receipt(transaction, purchase)
        raise ConnectionError

    with pytest.raises(ConnectionError):
        await issue_documents(context, purchase, issue_receipt_then_fail)
    await issue_documents(context, purchase, issue_receipt)

    assert await list_numbers(factory) == ["2027-0001"]


async def test_each_studio_has_its_own_series(context, factory, purchase):
    other_client = await factory.create_client((await factory.create_coach()).studio)

    await issue_documents(context, purchase, issue_receipt)
    await issue_documents(context, await create_purchase(factory, other_client), issue_receipt)

    assert await list_numbers(factory) == ["2027-0001", "2027-0001"]


async def test_series_restarts_at_the_studios_new_year(context, factory, clock, client, purchase):
    await issue_documents(context, purchase, issue_receipt)
    clock.set_now(datetime(2027, 12, 31, 23, 30, tzinfo=UTC))

    await issue_documents(context, await create_purchase(factory, client), issue_receipt)

    assert await list_numbers(factory) == ["2027-0001", "2028-0001"]


async def test_credit_note_reverses_the_original_vat(api, context, client, purchase):
    await issue_documents(context, purchase, issue_receipt)
    await update_studio(context, vat_basis_points=550)

    await issue_documents(context, purchase, issue_credit_note)

    _, credit_note = await list_items(api, client, f"/purchases/{purchase.id}/receipts")
    expected_fields = {"creditedNumber": "2027-0001", "amountCents": -7500, "vatCents": -1250}
    assert credit_note.items() >= expected_fields.items()


async def test_credit_note_requires_an_open_receipt(context, factory, purchase):
    await issue_documents(
        context, purchase, issue_credit_note, issue_receipt, issue_credit_note, issue_credit_note
    )

    assert await list_numbers(factory) == ["2027-0001", "2027-0002"]


async def test_debit_returned_after_payment_nets_to_zero(context, factory, client):
    purchase = await create_purchase(
        factory, client, status=PurchaseStatus.PENDING, payment_kind=PaymentKind.SEPA
    )
    attempt = PaymentAttempt(
        purchase_id=purchase.id,
        kind=PaymentKind.SEPA,
        status=AttemptStatus.PENDING,
        created_at=factory.now,
    )

    async with context.begin_transaction() as transaction:
        await apply_payment_success(transaction, await transaction.insert_row(attempt))
        await apply_payment_failure(transaction, attempt, reason="MD06")

    amounts = [document.amount_cents for document in await factory.list_rows(Receipt)]
    assert sorted(amounts) == [-7500, 7500]


async def test_payment_after_a_return_counts_once(context, factory, purchase):
    await issue_documents(context, purchase, issue_receipt, issue_credit_note, issue_receipt)

    amounts = [document.amount_cents for document in await factory.list_rows(Receipt)]
    assert sorted(amounts) == [-7500, 7500, 7500]


async def test_receipt_email_states_seller_and_vat(context, factory, client, purchase):
    await issue_documents(context, purchase, issue_receipt)

    (email,) = await factory.list_rows(QueuedEmail)

    assert email.recipient == client.user.email
    assert email.subject == "Receipt 2027-0001 from Alma SARL"
    assert {"Total: €75.00", "VAT (20%): €12.50", "Tax number: FR40303265045"} <= set(
        email.body.splitlines()
    )


async def test_exempt_studios_email_states_the_exemption(context, factory, purchase):
    await update_studio(context, vat_basis_points=0, vat_exemption_text="Art. 293 B du CGI")

    await issue_documents(context, purchase, issue_receipt)

    (email,) = await factory.list_rows(QueuedEmail)
    assert "Art. 293 B du CGI" in email.body
    assert "VAT (" not in email.body


@pytest.mark.parametrize("locale", list(Locale))
async def test_documents_are_emailed_in_every_locale(context, factory, coach, locale):
    client = await factory.create_client(coach.studio, locale=locale)
    purchase = await create_purchase(factory, client)

    await issue_documents(context, purchase, issue_receipt, issue_credit_note)

    emails = await factory.list_rows(QueuedEmail, QueuedEmail.locale == locale)
    assert ["2027-0001" in email.body for email in emails] == [True, True]
