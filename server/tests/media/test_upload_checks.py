import asyncio
from uuid import uuid4

import pytest

from tests.helpers import get_error
from tests.media.files import PDF_CONTENT, build_image, build_video, post_file, upload_file

MEBIBYTE = 1024 * 1024


def pad_video(size_bytes):
    video = build_video()
    free_box_bytes = size_bytes - len(video)
    return video + (free_box_bytes.to_bytes(4) + b"free").ljust(free_box_bytes, b"\0")


async def test_accepts_a_60_second_video(customer_client):
    response = await post_file(customer_client, build_video(60))

    assert response.json()["duration_seconds"] == 60


async def test_refuses_a_61_second_ticket_video(customer_client):
    response = await post_file(customer_client, build_video(61))

    assert get_error(response) == (422, "video_too_long")


async def test_a_knowledge_video_has_no_duration_limit(staff_client):
    response = await post_file(staff_client, build_video(61), "knowledge_file")

    assert response.status_code == 201


async def test_accepts_a_video_of_exactly_50_mb(customer_client):
    response = await post_file(customer_client, pad_video(50 * MEBIBYTE))

    assert response.status_code == 201


async def test_refuses_a_video_one_byte_over_50_mb(customer_client):
    response = await post_file(customer_client, pad_video(50 * MEBIBYTE + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_refuses_a_ticket_photo_over_2_mb(customer_client):
    response = await post_file(customer_client, build_image().ljust(2 * MEBIBYTE + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_refuses_a_document_over_20_mb(staff_client):
    response = await post_file(staff_client, PDF_CONTENT.ljust(20 * MEBIBYTE + 1), "document")

    assert get_error(response) == (413, "payload_too_large")


async def test_refuses_a_small_file_with_too_many_pixels(customer_client):
    response = await post_file(customer_client, build_image((8000, 7000), "PNG"))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"Just some notes", id="text named .jpg"),
        pytest.param(b"", id="empty"),
        pytest.param(build_image((800, 800))[:2000], id="truncated JPEG"),
        pytest.param(build_image((800, 800), "PNG")[:200], id="truncated PNG"),
        pytest.param(build_video()[:200], id="truncated video"),
        pytest.param(build_video().replace(b"stco", b"free"), id="video without samples"),
        pytest.param(build_image(image_format="GIF"), id="GIF"),
        pytest.param(PDF_CONTENT, id="PDF as a ticket attachment"),
    ],
)
async def test_refuses_unsupported_content(customer_client, content):
    response = await post_file(customer_client, content)

    assert get_error(response) == (415, "unsupported_media_type")


async def test_a_refused_file_is_not_kept(customer_client, list_stored_files):
    await post_file(customer_client, build_video(61))

    assert list_stored_files() == []


@pytest.mark.parametrize("purpose", ["document", "reward_image", "knowledge_file"])
async def test_a_customer_uploads_only_ticket_attachments(customer_client, purpose):
    response = await post_file(customer_client, build_image(), purpose)

    assert response.status_code == 403


async def test_a_salesperson_uploads_nothing(salesperson_client):
    response = await post_file(salesperson_client, build_image())

    assert response.status_code == 403


async def test_names_an_unknown_purpose(customer_client):
    response = await post_file(customer_client, build_image(), "avatar")

    assert list(response.json()["fields"]) == ["purpose"]


async def test_names_a_missing_file_part(customer_client):
    response = await customer_client.post("/media", data={"purpose": "ticket_attachment"})

    assert list(response.json()["fields"]) == ["file"]


async def test_authenticates_before_reading_the_body(anonymous_client):
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(b"--x")
        yield b"--x"

    response = await anonymous_client.post(
        "/media", content=stream_body(), headers={"Content-Type": "multipart/form-data; boundary=x"}
    )

    assert (response.status_code, sent_chunks) == (401, [])


async def test_holds_no_database_connection_during_the_transfer(customer_client, session_factory):
    checked_out_counts = []

    async def stream_body():
        checked_out_counts.append(session_factory.kw["bind"].pool.checkedout())
        yield b"--x--"

    await customer_client.post(
        "/media", content=stream_body(), headers={"Content-Type": "multipart/form-data; boundary=x"}
    )

    assert checked_out_counts == [0]


async def test_concurrent_replays_store_one_file(customer_client, list_stored_files):
    upload_id = str(uuid4())

    file_keys = await asyncio.gather(
        *(upload_file(customer_client, upload_id=upload_id) for _ in range(3))
    )

    assert (len(set(file_keys)), len(list_stored_files())) == (1, 1)


async def test_an_upload_id_is_private_to_its_uploader(customer_client, other_customer_client):
    upload_id = str(uuid4())
    file_key = await upload_file(customer_client, upload_id=upload_id)

    assert await upload_file(other_customer_client, upload_id=upload_id) != file_key
