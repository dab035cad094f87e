from dataclasses import replace

import pytest

from dev.fakes import FakePaymentGateway
from tests.support.conventions import create_convention


@pytest.fixture
async def convention(officer):
    return await create_convention(officer)


@pytest.fixture
async def one_seat_convention(officer):
    return await create_convention(officer, quantity=1)


@pytest.fixture
def gateway(runtime, monkeypatch):
    gateway = FakePaymentGateway()
    monkeypatch.setattr(runtime, "services", replace(runtime.services, payment_gateway=gateway))
    return gateway


@pytest.fixture
def _without_gateway(runtime, monkeypatch):
    monkeypatch.setattr(runtime, "services", replace(runtime.services, payment_gateway=None))
