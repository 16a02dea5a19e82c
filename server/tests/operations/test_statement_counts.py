"""The large studio has twice the clients of the small one, each with twice the history."""

from tests.support.route_cases import PRIVATE_CASES
from tests.support.snapshots import restore_snapshot
from tests.support.statements import count_statements

# Deleting an account ends each of its subscriptions and debits by billing's own rules.
LINEAR_OPERATION_IDS = {"deleteMe"}


async def count_statements_by_case(api, context, studio, cases):
    statement_counts = {}
    for case in cases:
        request = case.send_as(api, studio.get_account(case.role))
        statement_counts[str(case)] = await count_statements(context, request)
        if case.method != "GET":
            await restore_snapshot(context)
    return statement_counts


async def list_growing_counts(api, context, studios, cases):
    small_counts = await count_statements_by_case(api, context, studios.small, cases)
    large_counts = await count_statements_by_case(api, context, studios.large, cases)
    assert min(small_counts.values()) > 0
    return [
        f"{name}: {small_counts[name]} -> {count}"
        for name, count in large_counts.items()
        if count > small_counts[name]
    ]


async def test_reads_have_a_constant_statement_count(api, context, studios):
    cases = [case for case in PRIVATE_CASES if case.method == "GET"]

    assert await list_growing_counts(api, context, studios, cases) == []


async def test_writes_have_a_constant_statement_count(api, context, studios):
    cases = [
        case
        for case in PRIVATE_CASES
        if case.method != "GET" and case.operation_id not in LINEAR_OPERATION_IDS
    ]

    assert await list_growing_counts(api, context, studios, cases) == []
