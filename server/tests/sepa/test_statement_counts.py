from sqlalchemy import event

from tests.support.sepa import build_return, build_statement


async def count_statements_of_a_batch(sepa, context, factory, debit_count):
    for _ in range(debit_count):
        await sepa.buy_pack(await factory.create_client(sepa.coach.studio))
    statements = []

    def record_statement(*arguments):
        statements.append(arguments)

    event.listen(context.engine.sync_engine, "before_cursor_execute", record_statement)
    await sepa.get_ready_debits()
    batch = await sepa.send_batch()
    await sepa.request_file(batch)
    await sepa.fetch_json("GET", "/sepa/batches")
    returns = [build_return(debit["reference"]) for debit in await sepa.list_debits(batch)]
    await sepa.preview_file(build_statement(*returns))
    event.remove(context.engine.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_statement_count_is_independent_of_the_batch_size(sepa, context, factory):
    expected_count = await count_statements_of_a_batch(sepa, context, factory, debit_count=1)

    assert (
        await count_statements_of_a_batch(sepa, context, factory, debit_count=5) == expected_count
    )
