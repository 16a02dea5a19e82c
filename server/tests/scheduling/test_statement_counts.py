from sqlalchemy.event import listen, remove


async def count_statements(context, request):
    statements = []

    def record_statement(*arguments):
        statements.append(arguments)

    listen(context.engine.sync_engine, "before_cursor_execute", record_statement)
    response = await request
    remove(context.engine.sync_engine, "before_cursor_execute", record_statement)
    response.raise_for_status()
    return len(statements)


async def test_roster_statement_count_is_constant(planner, factory, context, coach, event):
    path = f"/events/{event.id}/roster"
    expected_count = await count_statements(context, planner.send_request("GET", path))
    for _ in range(5):
        await planner.book_client(event, await factory.create_client(coach.studio))

    assert await count_statements(context, planner.send_request("GET", path)) == expected_count


async def test_closure_statement_count_is_independent_of_empty_events(planner, context):
    await planner.create_series([1, 2, 3, 4, 5])
    two_days = planner.send_request(
        "POST", "/closures", firstDay="2027-01-12", lastDay="2027-01-13"
    )
    expected_count = await count_statements(context, two_days)

    one_month = planner.send_request(
        "POST", "/closures", firstDay="2027-02-01", lastDay="2027-02-28"
    )

    assert await count_statements(context, one_month) == expected_count
