import asyncio
from datetime import date
from operator import itemgetter

import pytest

from dev.jobs import run_due_jobs
from rondo.models.client_records import ClientImport
from rondo.models.entitlements import Entitlement
from rondo.models.notifications import QueuedEmail
from rondo.models.users import Locale, User
from rondo.services.clients.imports import writes
from tests.support.clients import (
    SAMPLES_DIRECTORY,
    add_client,
    build_client_rows,
    build_csv,
    get_client,
    import_file,
    list_clients,
    preview_file,
    submit_upload,
    upload_file,
)
from tests.support.statements import count_statements

SAMPLE = (SAMPLES_DIRECTORY / "clients.csv").read_bytes()
ANAIS = ["Anaïs Blanc", "anais@example.com", "06 12 34 56 78", "8", "2027-03-31"]
INVALID_ROW = ["Hugo Simon", "hugo@", "", "3", ""]


async def list_balances(api, coach):
    return [(item["name"], item["creditsLeft"]) for item in await list_clients(api, coach)]


async def list_contacts_and_balances(api, coach):
    get_fields = itemgetter("name", "email", "phone", "creditsLeft")
    return [get_fields(item) for item in await list_clients(api, coach)]


async def test_import_creates_clients_with_their_balances(api, coach):
    await import_file(api, coach, SAMPLE)

    assert await list_balances(api, coach) == [
        ("Anaïs Blanc", 8),
        ("Camille Roux", 0),
        ("Hugo Muñoz", 25),
        ("Inês Gonçalves", 1),
        ("Jürgen Weiß", 10),
    ]


async def test_preview_changes_nothing(api, coach):
    preview = (await preview_file(api, coach, SAMPLE)).json()

    assert (preview["newClientCount"], preview["creditCount"]) == (5, 44)
    assert await list_clients(api, coach) == []


async def test_importing_again_duplicates_nothing(api, coach):
    await import_file(api, coach, SAMPLE)
    balances = await list_balances(api, coach)

    result = (await import_file(api, coach, SAMPLE)).json()

    assert (result["skippedBalanceCount"], result["invitationCount"]) == (4, 0)
    assert await list_balances(api, coach) == balances


async def test_concurrent_imports_duplicate_nothing(api, coach):
    await asyncio.gather(*(import_file(api, coach, build_csv([ANAIS])) for _ in range(3)))

    assert await list_balances(api, coach) == [("Anaïs Blanc", 8)]


async def test_importing_again_finds_a_client_whose_details_were_corrected(api, coach):
    await import_file(api, coach, build_csv([ANAIS]))
    (client,) = await list_clients(api, coach)
    details = {"name": "Anaïs Noir", "email": "noir@example.com"}
    await api.put(f"/clients/{client['id']}", json=details, headers=coach.headers)

    await import_file(api, coach, build_csv([ANAIS]))

    assert await list_balances(api, coach) == [("Anaïs Noir", 8)]


async def test_importing_again_finds_an_account_whose_new_address_is_unverified(
    api, factory, coach
):
    client = await factory.create_client(coach.studio, email=ANAIS[1], name=ANAIS[0])
    await import_file(api, coach, build_csv([ANAIS]))
    async with factory.context.begin_transaction() as transaction:
        user = await transaction.session.get_one(User, client.user.id)
        user.email, user.email_verified_at = "new@example.com", None

    await import_file(api, coach, build_csv([ANAIS]))

    assert await list_balances(api, coach) == [("Anaïs Blanc", 8)]


async def test_import_completes_an_added_client_without_an_address(api, coach):
    await add_client(api, coach, name="anais blanc", email=None, phone="+33612345678")

    await import_file(api, coach, build_csv([ANAIS]))

    items = await list_clients(api, coach)
    assert [(item["email"], item["creditsLeft"]) for item in items] == [("anais@example.com", 8)]


async def test_row_that_fits_two_namesakes_is_an_error(api, coach):
    await add_client(api, coach, email="one@example.com")
    await add_client(api, coach, email="two@example.com")

    preview = await preview_file(api, coach, build_csv([["Anaïs Blanc", "", "", "8", ""]]))

    assert [error["code"] for error in preview.json()["errors"]] == ["client_ambiguous"]


@pytest.mark.parametrize(("is_verified", "expected_credits"), [(True, 8), (False, 0)])
async def test_joined_account_receives_the_balance_only_when_verified(
    api, factory, coach, is_verified, expected_credits
):
    client = await factory.create_client(
        coach.studio, email=ANAIS[1], email_verified_at=factory.now if is_verified else None
    )

    await import_file(api, coach, build_csv([ANAIS]))

    assert (await get_client(api, coach, client.user.id))["creditsLeft"] == expected_credits


@pytest.mark.parametrize(("add_to_existing", "expected_credits"), [(False, 5), (True, 13)])
async def test_client_who_holds_credits_receives_more_only_on_request(
    api, factory, coach, add_to_existing, expected_credits
):
    client = await factory.create_client(coach.studio, email=ANAIS[1])
    await factory.create_entitlement(client, credits_total=5)

    await import_file(api, coach, build_csv([ANAIS]), addToExistingCredits=add_to_existing)

    assert (await get_client(api, coach, client.user.id))["creditsLeft"] == expected_credits


@pytest.mark.parametrize("locale", Locale)
async def test_exported_clients_import_into_another_studio(api, factory, coach, locale):
    await import_file(api, coach, SAMPLE)
    await api.patch("/me", json={"locale": locale}, headers=coach.headers)
    export = await api.get("/exports/clients", headers=coach.headers)
    other_coach = await factory.create_coach()

    await import_file(api, other_coach, export.content)

    assert await list_contacts_and_balances(api, other_coach) == (
        await list_contacts_and_balances(api, coach)
    )


async def test_two_rows_of_one_client_give_two_balances(api, coach):
    await import_file(api, coach, build_csv([ANAIS, [*ANAIS[:3], "2", "2027-09-30"]]))

    assert await list_balances(api, coach) == [("Anaïs Blanc", 10)]


async def test_credits_without_expiry_get_the_default_validity(api, factory, coach):
    await import_file(api, coach, build_csv([ANAIS[:4]]), defaultValidityDays=90)

    (entitlement,) = await factory.list_rows(Entitlement)
    assert entitlement.valid_until == date(2027, 4, 11)


async def test_preview_counts_expired_balances(api, coach):
    preview = await preview_file(api, coach, build_csv([[*ANAIS[:4], "2027-01-10"]]))

    assert preview.json()["expiredBalanceCount"] == 1


async def test_invalid_row_blocks_the_import_by_default(api, coach):
    response = await import_file(api, coach, build_csv([ANAIS, INVALID_ROW]))

    assert response.json()["code"] == "import_has_invalid_rows"
    assert await list_clients(api, coach) == []


async def test_invalid_row_can_be_skipped(api, coach):
    await import_file(api, coach, build_csv([ANAIS, INVALID_ROW]), skipInvalidRows=True)

    assert await list_balances(api, coach) == [("Anaïs Blanc", 8)]


async def test_failure_in_a_later_batch_imports_nothing(api, coach, monkeypatch):
    async def fail_at_second_batch(_context, _import_id, percent):
        if percent > writes.VALIDATED_PERCENT:
            raise RuntimeError("Injected failure")

    monkeypatch.setattr(writes, "report_progress", fail_at_second_batch)

    with pytest.raises(RuntimeError):
        await import_file(api, coach, build_csv(build_client_rows(writes.BATCH_SIZE + 1)))

    assert await list_clients(api, coach) == []


async def test_replayed_apply_returns_the_first_result(api, coach):
    upload = (await upload_file(api, coach, SAMPLE)).json()
    first_response = await submit_upload(api, coach, upload, "apply")

    assert (await submit_upload(api, coach, upload, "apply")).json() == first_response.json()


@pytest.mark.parametrize(("send_invitations", "expected_count"), [(True, 4), (False, 0)])
async def test_invitations_follow_the_option(api, factory, coach, send_invitations, expected_count):
    await import_file(api, coach, SAMPLE, sendInvitations=send_invitations)

    assert len(await factory.list_rows(QueuedEmail)) == expected_count


async def test_progress_goes_from_0_to_100(api, coach):
    upload = (await upload_file(api, coach, SAMPLE)).json()
    path = f"/client-imports/{upload['id']}/progress"
    before = (await api.get(path, headers=coach.headers)).json()

    await submit_upload(api, coach, upload, "apply")

    after = (await api.get(path, headers=coach.headers)).json()
    assert (before["percent"], after["percent"]) == (0, 100)


async def test_statement_count_is_constant_within_a_batch(api, context, factory):
    async def count_import_statements(row_count):
        coach, content = await factory.create_coach(), build_csv(build_client_rows(row_count))
        return await count_statements(context, import_file(api, coach, content))

    assert await count_import_statements(200) == await count_import_statements(2)


async def test_upload_of_another_studio_returns_404(api, factory, coach):
    upload = (await upload_file(api, coach, SAMPLE)).json()

    response = await submit_upload(api, await factory.create_coach(), upload, "preview")

    assert response.status_code == 404


async def test_upload_is_deleted_after_a_day(api, context, factory, clock, coach):
    await upload_file(api, coach, SAMPLE)
    clock.advance(days=1)

    await run_due_jobs(context)

    assert await factory.list_rows(ClientImport) == []


async def test_file_above_5_mb_returns_413(api, coach):
    assert (await upload_file(api, coach, b"a" * (5 * 1024 * 1024 + 1))).status_code == 413
