import pytest
from anyio import to_thread
from typer.testing import CliRunner

from dealwave.accounts.service import find_user_by_email
from dealwave.cli import app


@pytest.fixture
def create_fund(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_NAMESPACE": settings.redis_namespace,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
    }

    async def create_fund(*options, name="Crête Capital", email="Ana@Crete.example"):
        arguments = ["create-fund", "--name", name, "--admin-email", email, *options]
        return await to_thread.run_sync(lambda: CliRunner().invoke(app, arguments, env=environment))

    return create_fund


async def test_form_link_is_printed(create_fund):
    result = await create_fund()

    assert "https://api.dealwave.example/apply/crete-capital" in result.output


async def test_director_is_also_an_administrator(create_fund, runtime):
    await create_fund("--role", "director")

    async with runtime.begin_transaction() as session:
        user = await find_user_by_email(session, email="ana@crete.example")
    assert (user.role, user.is_admin) == ("director", True)


async def test_used_slug_is_reported_in_one_line(create_fund, fund):
    result = await create_fund(name="Alder")

    assert result.output == "Error: slug: Another fund uses 'alder'. Choose a different slug.\n"
