from tests.factories import PASSWORD, build_auth_headers


async def sign_up(client, email="ken@example.com", password=PASSWORD):
    return await client.post("/auth/sign-up", json={"email": email, "password": password})


async def sign_in(client, email="ken@example.com", password=PASSWORD):
    return await client.post("/auth/sign-in", json={"email": email, "password": password})


async def get_me(client, token):
    return await client.get("/me", headers=build_auth_headers(token))
