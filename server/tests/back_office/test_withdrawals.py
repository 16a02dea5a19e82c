import pytest

from dev.jobs import run_due_jobs


def post_withdrawal(api, client, purchase):
    return api.post(f"/purchases/{purchase['id']}/withdrawal", headers=client.headers)


async def count_open_withdrawals(api, coach):
    return (await api.get("/insights/attention", headers=coach.headers)).json()["withdrawalCount"]


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(14, 204), (15, 409)])
async def test_withdrawal_period_is_14_days(
    api, client, clock, buy_pack, elapsed_days, expected_status
):
    purchase = await buy_pack()
    clock.advance(days=elapsed_days)

    assert (await post_withdrawal(api, client, purchase)).status_code == expected_status


async def test_withdrawal_is_acknowledged_by_email(api, client, context, mailer, buy_pack):
    await post_withdrawal(api, client, await buy_pack())
    await run_due_jobs(context)

    assert "We received your withdrawal" in [
        email.subject for email in mailer.list_emails(client.user.email)
    ]


async def test_renewal_cannot_be_withdrawn_from(api, client, owed_purchase):
    response = await post_withdrawal(api, client, owed_purchase)

    assert response.json()["code"] == "withdrawal_unavailable"


async def test_withdrawal_needs_the_attention_of_the_coach(api, coach, client, buy_pack):
    await post_withdrawal(api, client, await buy_pack())

    assert await count_open_withdrawals(api, coach) == 1


async def test_refund_closes_the_withdrawal(api, coach, client, buy_pack, refund):
    purchase = await buy_pack()
    await post_withdrawal(api, client, purchase)

    await refund(purchase["id"])

    assert await count_open_withdrawals(api, coach) == 0


async def test_declining_closes_the_withdrawal(api, coach, client, buy_pack):
    purchase = await buy_pack()
    await post_withdrawal(api, client, purchase)

    await api.post(
        f"/purchases/{purchase['id']}/withdrawal/decline",
        json={"reason": "All classes taken"},
        headers=coach.headers,
    )

    assert await count_open_withdrawals(api, coach) == 0


async def test_closed_studio_takes_no_withdrawal(api, coach, client, buy_pack):
    purchase = await buy_pack()
    await api.delete("/me", headers=coach.headers)

    assert (await post_withdrawal(api, client, purchase)).json()["code"] == "withdrawal_unavailable"
