import pytest

from dealwave.accounts.service import find_user_by_email


@pytest.fixture
def create_fund(invoke_command):
    async def create_fund(*options, name="Crête Capital", email="Ana@Crete.example"):
        return await invoke_command("create-fund", "--name", name, "--admin-email", email, *options)

    return create_fund


async def test_form_link_is_printed(create_fund):
    result = await create_fund()

    assert "https://api.dealwave.example/apply/crete-capital" in result.output


async def test_slug_spells_out_letters_without_an_ascii_base(create_fund):
    result = await create_fund(name="Birch & Søn")

    assert "/apply/birch-son" in result.output


async def test_director_is_also_an_administrator(create_fund, runtime):
    await create_fund("--role", "director")

    async with runtime.begin_transaction() as session:
        user = await find_user_by_email(session, email="ana@crete.example")
    assert (user.role, user.is_admin) == ("director", True)


async def test_used_slug_is_reported_in_one_line(create_fund, fund):
    result = await create_fund(name="Alder")

    assert result.output == "Error: slug: Another fund uses 'alder'. Choose a different slug.\n"
