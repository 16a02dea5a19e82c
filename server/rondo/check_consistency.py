"""Checks that spots, credits and money add up: `python -m rondo.check_consistency`.

It only reads, and is safe on a live database. It prints one line per violation, with the name of
the invariant and the id of the row, and then exits with code 1.
"""

import asyncio
import sys

from rondo.database import create_engine
from rondo.services.consistency import VIOLATION_QUERIES, find_violations
from rondo.settings import Settings


async def main() -> int:
    engine = create_engine(Settings())
    try:
        violations = await find_violations(engine)
    finally:
        await engine.dispose()
    for name, row_ids in violations.items():
        for row_id in row_ids:
            print(name, row_id)
    print(f"{len(violations)} of {len(VIOLATION_QUERIES)} invariants violated")
    return 1 if violations else 0


if __name__ == "__main__":
    sys.exit(asyncio.run(main()))
