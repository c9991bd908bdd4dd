import pytest


@pytest.mark.parametrize("search", ["pompa ciepla", "POMPY CIEPŁA", "ciepla  pompa", "pomp"])
async def test_search_ignores_inflection_case_and_diacritics(post_content, list_titles, search):
    for title in ["Pompa ciepła", "Serwis pompy ciepła", "Pomoc techniczna", "Ciepła woda"]:
        await post_content(title=title)

    assert await list_titles(search=search) == ["Serwis pompy ciepła", "Pompa ciepła"]


@pytest.mark.parametrize(
    ("search", "title"), [("woda", "Zasobnik wody"), ("grzejnikami", "Grzejniki")]
)
async def test_search_finds_another_case_ending(post_content, list_titles, search, title):
    await post_content(title=title)

    assert await list_titles(search=search) == [title]


@pytest.mark.parametrize(
    "fields", [{"summary": "O falowniku"}, {"body": "Wybierz falownik."}, {"tags": ["falownik"]}]
)
async def test_search_covers_summary_body_and_tags(post_content, list_titles, fields):
    await post_content(**fields)

    assert await list_titles(search="falownik") == ["Artykuł"]


async def test_title_matches_precede_newer_matches_across_pages(post_content, customer_client):
    await post_content(title="Falownik")
    await post_content(title="Panele", body="Falownik dobieramy do paneli.")
    params = {"search": "falownik", "limit": 1}

    first_page = (await customer_client.get("/content", params=params)).json()
    params["cursor"] = first_page["next_cursor"]
    second_page = (await customer_client.get("/content", params=params)).json()

    items = first_page["items"] + second_page["items"]
    assert [item["title"] for item in items] == ["Falownik", "Panele"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "'"])
async def test_a_special_character_is_literal_text(post_content, list_titles, search):
    await post_content()

    assert await list_titles(search=search) == []
