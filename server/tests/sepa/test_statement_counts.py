from tests.support.sepa import build_return, build_statement
from tests.support.statements import count_statements


async def count_preview_statements(sepa, context, factory, return_count):
    for _ in range(return_count):
        await sepa.buy_pack(await factory.create_client(sepa.coach.studio))
    debits = await sepa.list_debits(await sepa.send_batch())
    content = build_statement(*(build_return(debit["reference"]) for debit in debits))
    return await count_statements(context, sepa.upload_file(content))


async def test_preview_statement_count_is_independent_of_the_return_count(sepa, context, factory):
    expected_count = await count_preview_statements(sepa, context, factory, return_count=1)

    assert await count_preview_statements(sepa, context, factory, return_count=5) == expected_count
