import pytest


@pytest.fixture
def production_rate_limits(context):
    context.settings.rate_limit_multiplier = 1
