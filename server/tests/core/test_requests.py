import pytest
from redis import RedisError

from tests.support.requests import update_stage


async def test_health_reports_a_reachable_database(anonymous_client):
    assert (await anonymous_client.get("/health")).status_code == 200


async def test_json_body_over_one_megabyte_is_refused(manager_client):
    response = await manager_client.patch("/me", json={"name": "x" * 1024 * 1024})

    assert response.json()["message"] == "request body exceeds the limit of 1 MB"


@pytest.mark.parametrize("body", [b'{"name": "a\\u0000b"}', b'{"name": "\\ud800"}', b"{"])
async def test_unstorable_body_is_a_validation_error(manager_client, body):
    headers = {"Content-Type": "application/json"}

    response = await manager_client.patch("/me", content=body, headers=headers)

    assert response.json()["code"] == "validation_failed"


async def test_write_succeeds_while_redis_is_down(
    manager_client, create_application, runtime, monkeypatch
):
    async def fail_to_publish(*_arguments):
        raise RedisError("connection refused")

    application = await create_application()
    monkeypatch.setattr(runtime.redis, "publish", fail_to_publish)

    response = await update_stage(manager_client, application.id, stage="in_review")

    assert response.status_code == 200
