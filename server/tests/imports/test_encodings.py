import pytest

AMBIGUOUS_CONTENT = "Company\nČapek".encode("cp1250")


async def list_encoding_choices(importer, content):
    url = await importer.analyze_file(content)
    return (await importer.get_json(f"{url}/mapping"))["analysis"]["encodingChoices"]


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Čapek 北京", "utf-8"),
        ("Čapek 北京", "utf-16"),
        ("Čapek 北京", "utf-16-le"),
        ("Acme", "utf-16-be"),
        ("Čapek 北京", "utf-32"),
        ("Müller Getränke", "cp1252"),
        ("Société Générale", "cp1252"),
    ],
)
async def test_unambiguous_encoding_needs_no_question(importer, name, encoding):
    application = await importer.import_application(f"Company;Ask\n{name};500".encode(encoding))

    assert application["name"] == name


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("€500k", "windows-1252"),
        ("Wrocław", "windows-1250"),
        ("Śląsk", "iso-8859-2"),
        ("Yılmaz", "windows-1254"),
        ("Société", "mac-roman"),
        ("Северный", "windows-1251"),
        ("Ελληνική", "windows-1253"),
        ("株式会社さくら", "cp932"),
        ("智能科技", "gb18030"),
        ("카카오", "cp949"),
    ],
)
async def test_right_spelling_is_among_the_first_choices(importer, name, encoding):
    choices = await list_encoding_choices(importer, f"Company\n{name}".encode(encoding))

    assert {"encoding": encoding, "examples": [name]} in choices[:3]


async def test_code_pages_that_read_alike_are_one_choice(importer):
    choices = await list_encoding_choices(importer, AMBIGUOUS_CONTENT)

    spellings = [choice["examples"][0] for choice in choices]
    assert len(set(spellings)) == len(spellings)


async def test_preview_is_refused_while_the_encoding_is_ambiguous(importer):
    response = await importer.request_preview(await importer.analyze_file(AMBIGUOUS_CONTENT))

    assert (response.status_code, response.json()["code"]) == (422, "import_ambiguous_encoding")


async def test_chosen_encoding_is_used(importer, director_client, run_jobs):
    url = await importer.analyze_file(AMBIGUOUS_CONTENT)

    await director_client.put(f"{url}/encoding", json={"encoding": "windows-1250"})
    await run_jobs()
    await importer.request_preview(url)
    await importer.run_action(url, "start")

    assert await importer.list_names() == ["Čapek"]


async def test_encoding_that_was_not_offered_is_refused(importer, director_client):
    url = await importer.analyze_file(AMBIGUOUS_CONTENT)

    response = await director_client.put(f"{url}/encoding", json={"encoding": "windows-1254"})

    assert response.status_code == 422
