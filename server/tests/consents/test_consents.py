import pytest


async def grant_consent(client, recipient):
    return await client.post("/v1/consents", json={"recipient": recipient})


@pytest.mark.parametrize(
    ("recipient", "purpose"), [("Roamlark Assistant", "ai"), ("Apple", "speech")]
)
async def test_granted_consent_is_listed_with_its_purpose(client, recipient, purpose):
    await grant_consent(client, recipient)

    [consent] = (await client.get("/v1/consents")).json()

    assert (consent["recipient"], consent["purpose"]) == (recipient, purpose)


async def test_granting_twice_keeps_one_consent(client):
    first, second = await grant_consent(client, "Google"), await grant_consent(client, "Google")

    assert first.json() == second.json()


async def test_unknown_recipient_is_refused(client):
    response = await grant_consent(client, "Someone Else")

    assert (response.status_code, response.json()["code"]) == (422, "unknown_recipient")


async def test_revoking_one_consent_keeps_the_other(client):
    consent = (await grant_consent(client, "Apple")).json()
    await grant_consent(client, "Roamlark Assistant")

    await client.delete(f"/v1/consents/{consent['id']}")

    assert [item["purpose"] for item in (await client.get("/v1/consents")).json()] == ["ai"]


async def test_another_users_consent_is_not_found(client, create_client, create_user):
    consent = (await grant_consent(client, "Apple")).json()
    other_client = await create_client(await create_user())

    response = await other_client.delete(f"/v1/consents/{consent['id']}")

    assert response.status_code == 404
