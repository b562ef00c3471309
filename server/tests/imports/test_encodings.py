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
        ("Café — São Paulo’s €1M Nestlé®", "cp1252"),
        ("Wrocław Żabka Śląsk", "cp1250"),
        ("Müller Société Genève", "mac-roman"),
        ("Северный ветер Тула", "cp1251"),
        ("Ελληνική Ενέργεια Αθηνών", "cp1253"),
        ("株式会社さくら 東京 テクノロジー", "cp932"),
        ("北京 智能科技 有限公司", "gb18030"),
    ],
)
async def test_unambiguous_encoding_needs_no_question(importer, name, encoding):
    application = await importer.import_application(f"Company;Ask\n{name};500".encode(encoding))

    assert application["name"] == name


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Søren", "windows-1252"),
        ("Dvořák", "windows-1250"),
        ("Petrović", "windows-1250"),
        ("Yılmaz", "windows-1254"),
        ("Société", "mac-roman"),
        ("카카오", "cp949"),
    ],
)
async def test_best_guess_is_the_first_choice(importer, name, encoding):
    choices = await list_encoding_choices(importer, f"Company\n{name}".encode(encoding))

    assert choices[0] == {"encoding": encoding, "examples": [name]}


async def test_examples_are_the_words_that_differ(importer):
    choices = await list_encoding_choices(importer, "Company\nMüller\nCrème".encode("cp1252"))

    assert [choice["examples"] for choice in choices] == [["Crème"], ["Crčme"]]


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

    response = await director_client.put(f"{url}/encoding", json={"encoding": "cp932"})

    assert response.status_code == 422
