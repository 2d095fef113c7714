from tests.responses import get_error


async def test_batch_with_a_revoked_token_is_unauthenticated(client, driver):
    await client.post("/auth/sign-out", headers=driver.auth_headers)

    response = await client.post("/sync/batch", json={"items": []}, headers=driver.auth_headers)

    assert get_error(response) == (401, "unauthenticated")


async def test_batch_of_a_user_without_a_company_requires_a_membership(client, new_user):
    response = await client.post("/sync/batch", json={"items": []}, headers=new_user.auth_headers)

    assert get_error(response) == (403, "membership_required")
