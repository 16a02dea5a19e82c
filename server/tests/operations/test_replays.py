"""A lost response makes the app, or its user, send the same request again."""

from rondo.services.consistency import find_violations
from tests.support.route_cases import ALL_CASES
from tests.support.snapshots import dump_rows, restore_snapshot

# Each request makes a new random token, code, file name or ciphertext, which is harmless.
REPEATABLE_OPERATION_IDS = {
    "signIn",
    "requestPasswordResetCode",
    "regenerateJoinCode",
    "uploadProfilePhoto",
    "uploadStudioPhoto",
    "uploadCategoryPhoto",
    "uploadClientImport",
    "saveSepaCreditor",
}


def list_tables(rows):
    return sorted({row.partition(" ")[0] for row in rows})


def read_ledger(processor):
    return processor.list_charged_amounts(), processor.list_refunded_amounts()


def has_idempotency_key(case):
    return any(item["name"] == "Idempotency-Key" for item in case.operation.get("parameters", []))


async def test_replayed_write_changes_nothing(api, context, processor, studios):
    failures = []

    for case in ALL_CASES:
        if case.method == "GET" or case.operation_id in REPEATABLE_OPERATION_IDS:
            continue
        account = studios.small.get_account(case.role)
        request = case.fill_placeholders(account.values)
        headers = account.headers | {"Idempotency-Key": case.operation_id}
        lost_response = (await request.send_request(api, headers)).raise_for_status()
        expected_rows, expected_ledger = await dump_rows(context), read_ledger(processor)

        response = await request.send_request(api, headers)

        if changed_rows := await dump_rows(context) ^ expected_rows:
            failures.append(f"{case} changed {list_tables(changed_rows)}")
        if has_idempotency_key(case) and response.content != lost_response.content:
            failures.append(f"{case} answered differently: {response.text}")
        assert response.status_code < 500, case
        assert read_ledger(processor) == expected_ledger, case
        assert await find_violations(context.engine) == {}, case
        await restore_snapshot(context)

    assert failures == []
