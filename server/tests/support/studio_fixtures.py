"""Two populated studios, built once per test process and restored for each test."""

from dataclasses import dataclass

import pytest

from tests.support.populated_studio import PopulatedStudio, StudioBuilder
from tests.support.snapshots import restore_snapshot, save_snapshot


@dataclass
class Studios:
    small: PopulatedStudio
    large: PopulatedStudio


@pytest.fixture(scope="session")
def studio_cache():
    return {}


@pytest.fixture
async def studios(studio_cache, api, factory, context):
    if studio_cache:
        await restore_snapshot(context)
    else:
        studios = Studios(
            small=await StudioBuilder(api, factory).build_studio(client_count=1, round_count=1),
            large=await StudioBuilder(api, factory).build_studio(client_count=2, round_count=2),
        )
        await save_snapshot(context)
        studio_cache["studios"] = studios
    return studio_cache["studios"]
