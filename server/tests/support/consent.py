async def set_ai_consent(client, has_consent=True):
    (await client.patch("/me", json={"aiConsent": has_consent})).raise_for_status()
