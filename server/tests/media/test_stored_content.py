from io import BytesIO
from urllib.parse import unquote

import av
import pytest
from PIL import Image

from tests.media.files import (
    PDF_CONTENT,
    build_image,
    build_sideways_exif_with_gps,
    build_video,
    post_file,
    upload_file,
)


async def download_stored_copy(client, content, suffix=""):
    file_key = await upload_file(client, content)
    return BytesIO((await client.get(f"/media/{file_key}{suffix}")).content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_a_stored_photo_has_no_exif(customer_client, image_format):
    photo = build_image(image_format=image_format, exif=build_sideways_exif_with_gps())

    stored = Image.open(await download_stored_copy(customer_client, photo))

    assert dict(stored.getexif()) == {}


async def test_a_stored_photo_has_no_xmp_or_comment(customer_client):
    photo = build_image(xmp=b"<GPSLatitude>52</GPSLatitude>", comment=b"GPSLatitude 52")

    stored = await download_stored_copy(customer_client, photo)

    assert b"GPSLatitude" not in stored.getvalue()


async def test_a_stored_photo_is_upright(customer_client):
    photo = build_image((80, 40), exif=build_sideways_exif_with_gps())

    stored = Image.open(await download_stored_copy(customer_client, photo))

    assert stored.size == (40, 80)


async def test_a_thumbnail_is_scaled_down(customer_client):
    thumbnail = await download_stored_copy(customer_client, build_image((1600, 800)), "/thumbnail")

    assert Image.open(thumbnail).size == (640, 320)


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
async def test_a_stored_video_has_no_location(customer_client, container_format):
    video = build_video(container_format=container_format)

    stored = await download_stored_copy(customer_client, video)

    assert "location" in av.open(BytesIO(video)).metadata
    assert "location" not in av.open(stored).metadata


async def test_a_stored_video_keeps_its_rotation(customer_client):
    stored = await download_stored_copy(customer_client, build_video(rotation_degrees=90))

    assert next(av.open(stored).decode(video=0)).rotation == 90


async def test_an_iphone_video_keeps_the_codec_tag_that_ios_plays(customer_client):
    video = build_video(container_format="mov", codec="libx265")

    stored = await download_stored_copy(customer_client, video)

    assert av.open(stored).streams.video[0].codec_context.codec_tag == "hvc1"


async def test_a_video_thumbnail_is_upright(customer_client):
    video = build_video(rotation_degrees=90)

    thumbnail = await download_stored_copy(customer_client, video, "/thumbnail")

    assert Image.open(thumbnail).size == (32, 64)


async def test_a_pdf_downloads_with_its_polish_name_and_bytes(staff_client):
    name = "Protokół odbioru – Żółć.pdf"
    file_key = await upload_file(staff_client, PDF_CONTENT, "document", file_name=name)

    response = await staff_client.get(f"/media/{file_key}")

    disposition = unquote(response.headers["Content-Disposition"])
    assert disposition == "attachment; filename*=utf-8''Protokół odbioru – Żółć.pdf"
    assert response.content == PDF_CONTENT


async def test_the_type_comes_from_the_content(staff_client):
    file_key = await upload_file(staff_client, PDF_CONTENT, "document", file_name="page.html")

    response = await staff_client.get(f"/media/{file_key}")

    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize(
    ("uploaded_name", "expected"),
    [
        ("Kotłownia.JPEG", "Kotłownia.JPEG"),
        ("IMG_1.HEIC", "IMG_1.jpg"),
        ("Faktura 12/2026", "Faktura 12_2026.jpg"),
        ("", "image.jpg"),
    ],
)
async def test_the_name_agrees_with_the_content(customer_client, uploaded_name, expected):
    response = await post_file(customer_client, build_image(), name=uploaded_name)

    assert response.json()["name"] == expected


async def test_serves_a_byte_range(staff_client):
    file_key = await upload_file(staff_client, PDF_CONTENT, "document")

    response = await staff_client.get(f"/media/{file_key}", headers={"Range": "bytes=1-3"})

    assert (response.status_code, response.content) == (206, b"PDF")


async def test_a_pdf_has_no_thumbnail(staff_client):
    file_key = await upload_file(staff_client, PDF_CONTENT, "document")

    response = await staff_client.get(f"/media/{file_key}/thumbnail")

    assert response.status_code == 404
