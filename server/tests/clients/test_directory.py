from datetime import date

import pytest

from rondo.models.purchases import PaymentKind, Purchase, PurchaseStatus
from tests.support.clients import get_client, list_clients


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("Anaïs Blanc", "ANAIS"),
        ("Anais Blanc", "anaïs"),
        ("Émile Zola", "emile"),
        ("Jürgen Weiß", "weiss"),
        ("Søren Łukasz", "soren lukasz"),
        ("Jean-Pierre Roux", " roux  jean pierre "),
        ("Sean O\u2019Brien", "o'brien"),
    ],
)
async def test_search_ignores_case_and_accents(api, factory, coach, name, search):
    await factory.create_client(coach.studio, name=name)
    await factory.create_client(coach.studio, name="Hugo Simon")

    assert [item["name"] for item in await list_clients(api, coach, search=search)] == [name]


@pytest.mark.parametrize("search", ["Yogi@", "06 12 34", "+33612"])
async def test_search_matches_email_and_phone(api, factory, coach, search):
    await factory.create_client(coach.studio, email="yogi@example.com", phone="+33 6 12 34 56 78")
    await factory.create_client(coach.studio, email="other@example.com")

    items = await list_clients(api, coach, search=search)

    assert [item["email"] for item in items] == ["yogi@example.com"]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
async def test_search_has_no_wildcard(api, coach, client, search):
    assert await list_clients(api, coach, search=search) == []


async def test_pages_follow_the_alphabet_across_accents(api, factory, coach):
    for name in ["Zoé", "émile", "Fanny", "Anna"]:
        await factory.create_client(coach.studio, name=name)

    first_page = (await api.get("/clients?limit=2", headers=coach.headers)).json()
    second_items = await list_clients(api, coach, limit=2, cursor=first_page["nextCursor"])

    names = [item["name"] for item in first_page["items"] + second_items]
    assert names == ["Anna", "émile", "Fanny", "Zoé"]


async def test_list_omits_clients_of_another_studio(api, factory, client):
    assert await list_clients(api, await factory.create_coach()) == []


async def test_credits_left_counts_only_usable_balances(api, factory, coach, client):
    await factory.create_entitlement(client, credits_total=5, credits_used=2)
    await factory.create_entitlement(client, credits_total=10)
    await factory.create_entitlement(client, valid_until=date(2027, 1, 10))
    await factory.create_entitlement(client, revoked_at=factory.now)

    assert (await list_clients(api, coach))[0]["creditsLeft"] == 13


async def test_client_page_shows_the_amount_owed(api, factory, coach, client):
    product = await factory.create_product(coach.studio)
    purchase = {
        "studio_id": coach.studio.id,
        "membership_id": client.membership.id,
        "product_id": product.id,
        "amount_cents": 7500,
        "status": PurchaseStatus.FAILED,
        "payment_kind": PaymentKind.SEPA,
        "created_at": factory.now,
    } | product.copy_terms()
    await factory.insert_row(Purchase, purchase, {"owed_since": factory.now})
    await factory.insert_row(Purchase, purchase, {})

    assert (await get_client(api, coach, client.user.id))["owedCents"] == 7500


async def test_client_of_another_studio_returns_404(api, factory, client):
    other_coach = await factory.create_coach()

    response = await api.get(f"/clients/{client.user.id}", headers=other_coach.headers)

    assert response.status_code == 404
