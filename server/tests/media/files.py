"""Small media files, and their upload."""

from io import BytesIO

import av
from PIL import ExifTags, Image

PDF_CONTENT = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"
VIDEO_LOCATION = "+52.2297+021.0122/"


def build_image(size=(80, 40), image_format="JPEG", **options):
    buffer = BytesIO()
    Image.new("RGB", size, "teal").save(buffer, image_format, **options)
    return buffer.getvalue()


def build_sideways_exif_with_gps():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (52.0, 13.0, 47.0)
    return exif


def build_video(duration_seconds=2, container_format="mp4", rotation_degrees=0, codec="libx264"):
    buffer = BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        container.metadata["location"] = VIDEO_LOCATION
        stream = container.add_stream(codec, rate=1, width=64, height=32)
        stream.set_display_rotation(rotation_degrees)

        for _ in range(duration_seconds):
            container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (64, 32)))))
        container.mux(stream.encode())
    return buffer.getvalue()


async def post_file(client, content, purpose="ticket_attachment", file_name="file.jpg", **fields):
    return await client.post(
        "/media", files={"file": (file_name, content)}, data={"purpose": purpose, **fields}
    )


async def upload_file(client, content=None, purpose="ticket_attachment", **fields):
    """Upload a photo, or `content`, and return the file key."""
    response = await post_file(client, content or build_image(), purpose, **fields)
    return response.raise_for_status().json()["file_key"]
