import pytest

from dev.fakes.mail import LAST_CODE_KEY


@pytest.fixture
def request_code(anonymous_client, dev_store):
    """Request an e-mail code and return the body that signs in with it."""

    async def request(email="ana@example.com"):
        response = await anonymous_client.post("/v1/auth/email-codes", json={"email": email})
        code = dev_store.get_value(LAST_CODE_KEY)["code"]
        return {"challengeId": response.json()["challengeId"], "code": code}

    return request


@pytest.fixture
def submit_code(anonymous_client):
    return lambda credentials: anonymous_client.post("/v1/auth/sessions", json=credentials)
