from dataclasses import replace

import pytest

from tests.wallet.factories import create_bank_account


@pytest.fixture
def gateway(services):
    return services.payment_gateway


@pytest.fixture
def without_gateway(app, services):
    app.extensions["services"] = replace(services, payment_gateway=None)


@pytest.fixture
def bank_account_id(player):
    return create_bank_account(player)
