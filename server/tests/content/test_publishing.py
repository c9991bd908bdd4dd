import pytest

from tests.media.files import PDF_CONTENT, build_video, upload_file

READ_ONLY_FIELDS = {"id", "file", "reading_minutes", "published_at"}


async def update_content(staff_client, content, **overrides):
    body = {name: value for name, value in content.items() if name not in READ_ONLY_FIELDS}
    return await staff_client.put(f"/staff/content/{content['id']}", json=body | overrides)


@pytest.fixture
async def pdf_key(staff_client):
    return await upload_file(staff_client, PDF_CONTENT, "knowledge_file")


async def test_the_list_defaults_to_the_profile_language(post_content, list_titles):
    await post_content(title="Polski")
    await post_content(title="English", language="en")

    assert await list_titles() == ["Polski"]
    assert await list_titles(language="en") == ["English"]


async def test_the_list_filters_by_kind(post_content, list_titles, pdf_key):
    await post_content()
    await post_content(title="Poradnik", kind="guide", body=None, file_key=pdf_key)

    assert await list_titles(kind="guide") == ["Poradnik"]


async def test_a_draft_is_hidden_from_customers(post_content, list_titles, customer_client):
    draft = (await post_content(is_published=False)).json()

    assert await list_titles() == []
    assert (await customer_client.get(f"/content/{draft['id']}")).status_code == 404


async def test_staff_list_drafts_in_every_language(post_content, staff_client):
    await post_content(is_published=False, language="en")

    assert len((await staff_client.get("/staff/content")).json()["items"]) == 1


async def test_a_published_draft_becomes_the_newest(post_content, list_titles, staff_client):
    draft = (await post_content(title="Szkic", is_published=False)).json()
    await post_content()

    await update_content(staff_client, draft, is_published=True)

    assert await list_titles() == ["Szkic", "Artykuł"]


async def test_reading_time_rounds_up(post_content):
    response = await post_content(body="słowo " * 361)

    assert response.json()["reading_minutes"] == 3


async def test_a_customer_can_download_a_video(post_content, staff_client, customer_client):
    file_key = await upload_file(staff_client, build_video(), "knowledge_file")
    await post_content(kind="video", file_key=file_key)

    response = await customer_client.get(f"/media/{file_key}")

    assert response.headers["content-type"] == "video/mp4"


async def test_content_describes_its_replaced_file(post_content, staff_client, pdf_key):
    guide = (await post_content(kind="guide", file_key=pdf_key)).json()
    new_key = await upload_file(staff_client, PDF_CONTENT, "knowledge_file", name="Zima.pdf")

    response = await update_content(staff_client, guide, file_key=new_key)

    assert response.json()["file"]["name"] == "Zima.pdf"


async def test_a_video_refuses_a_pdf(post_content, pdf_key):
    assert (await post_content(kind="video", file_key=pdf_key)).status_code == 422


@pytest.mark.parametrize("fields", [{"body": " "}, {"kind": "video"}, {"kind": "guide"}])
async def test_content_without_its_body_or_file_is_refused(post_content, fields):
    assert (await post_content(**fields)).status_code == 422


async def test_the_kind_cannot_change(post_content, staff_client, pdf_key):
    guide = (await post_content(kind="guide", file_key=pdf_key)).json()

    response = await update_content(staff_client, guide, kind="video")

    assert list(response.json()["fields"]) == ["kind"]


async def test_deleting_a_guide_removes_its_file(post_content, staff_client, pdf_key):
    guide = (await post_content(kind="guide", file_key=pdf_key)).json()

    await staff_client.delete(f"/staff/content/{guide['id']}")

    assert (await staff_client.get(f"/media/{pdf_key}")).status_code == 404


async def test_a_salesperson_cannot_edit_content(post_content, salesperson_client):
    article = (await post_content()).json()

    assert (await update_content(salesperson_client, article)).status_code == 403
