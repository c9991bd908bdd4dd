import pytest

from promyk.content.service import seed_content


@pytest.fixture
def run_seed(session_factory):
    async def _run_seed():
        async with session_factory.begin() as session:
            return await seed_content(session)

    return _run_seed


@pytest.mark.parametrize("language", ["pl", "en"])
async def test_seeding_publishes_eight_articles_a_language(run_seed, list_titles, language):
    await run_seed()

    assert len(await list_titles(language=language)) == 8


async def test_seeding_again_adds_nothing(run_seed):
    assert [await run_seed(), await run_seed()] == [16, 0]


async def test_seeding_does_not_restore_a_deleted_article(run_seed, staff_client):
    await run_seed()
    article = (await staff_client.get("/content")).json()["items"][0]
    await staff_client.delete(f"/staff/content/{article['id']}")

    assert await run_seed() == 0


@pytest.mark.parametrize(
    ("language", "search", "expected"),
    [
        ("pl", "kod błędu", "Co sprawdzić, zanim zgłosisz usterkę"),
        ("pl", "CH14", "Co sprawdzić, zanim zgłosisz usterkę"),
        ("en", "error code", "What to check before reporting a fault"),
        ("en", "ch14", "What to check before reporting a fault"),
    ],
)
async def test_a_search_for_an_error_code_finds_the_fault_checklist(
    run_seed, list_titles, language, search, expected
):
    await run_seed()

    assert await list_titles(language=language, search=search) == [expected]
