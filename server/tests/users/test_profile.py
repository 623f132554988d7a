import pytest


async def test_update_keeps_fields_that_are_not_sent(client):
    await client.patch("/v1/profile", json={"currency": "jpy"})

    profile = (await client.get("/v1/profile")).json()

    assert (profile["currency"], profile["displayName"]) == ("JPY", "Maya")


@pytest.mark.parametrize("time_zone", ["Asia/Kolkata", "Asia/Calcutta"])
async def test_current_and_former_zone_names_are_accepted(client, time_zone):
    response = await client.patch("/v1/profile", json={"timeZone": time_zone})

    assert response.json()["timeZone"] == time_zone


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("displayName", "  "), ("displayName", "a" * 41), ("currency", "DEM"), ("timeZone", "../x")],
)
async def test_invalid_value_is_refused_with_its_field_name(client, field_name, value):
    response = await client.patch("/v1/profile", json={field_name: value})

    assert response.status_code == 422
    assert response.json()["detail"].startswith(f"body.{field_name}:")


async def test_currency_list_names_the_countries_of_each_currency(anonymous_client):
    currencies = (await anonymous_client.get("/v1/currencies")).json()

    assert [item["symbol"] for item in currencies if "PT" in item["countryCodes"]] == ["€"]
