"""Stores videos as streamable MP4 without metadata. Nothing is re-encoded."""

import errno
from pathlib import Path
from typing import BinaryIO

import av
from av.stream import Stream

from promyk.errors import ErrorCode, InvalidInputError, UnsupportedMediaTypeError
from promyk.media.images import check_pixel_count, save_thumbnail
from promyk.media.storage import FileLocation

# The server's fault and not the file's, so the client must get a 5xx and retry.
STORAGE_ERRNOS = {errno.EACCES, errno.EDQUOT, errno.EIO, errno.EMFILE, errno.ENOSPC, errno.EROFS}


def copy_video_and_audio_streams(source: BinaryIO, destination: Path) -> None:
    """Location is held in container tags and in data tracks, and neither is copied."""
    # Without `format`, FFmpeg would also accept images and playlists.
    with (
        av.open(source, "r", format="mov") as original,
        av.open(destination, "w", format="mp4", options={"movflags": "+faststart"}) as copy,
    ):
        if not original.streams.video:
            raise UnsupportedMediaTypeError("file has no video track")

        picture = original.streams.video[0]
        copied_picture = copy.add_stream_from_template(picture)
        if picture.codec_context.name == "hevc":
            # FFmpeg would write the tag hev1, which iOS does not play.
            copied_picture.codec_context.codec_tag = "hvc1"

        copied_streams: dict[int, Stream] = {picture.index: copied_picture}
        for sound in original.streams.audio[:1]:
            copied_streams[sound.index] = copy.add_stream_from_template(sound)

        for packet in original.demux(picture, *original.streams.audio[:1]):
            # The demuxer ends each stream with an empty packet.
            if packet.dts is not None:
                packet.stream = copied_streams[packet.stream_index]
                copy.mux(packet)


def save_first_frame(location: FileLocation) -> int:
    """Write the thumbnail of the stored video and return the duration in whole seconds."""
    with av.open(location.content_path, "r", format="mov") as video:
        # A track without a single readable packet is not written.
        if not video.streams.video:
            raise UnsupportedMediaTypeError("file has an empty video track")

        stream = video.streams.video[0]
        check_pixel_count(stream.cctx.width, stream.cctx.height)

        frame = next(video.decode(stream), None)
        if frame is None or video.duration is None:
            raise UnsupportedMediaTypeError("file has no video frames")

        image = frame.to_image().rotate(frame.rotation, expand=True)
        save_thumbnail(image, location.thumbnail_path)
        # Rounded, because a camera that stops at the limit overshoots it by a few frames.
        return round(video.duration / av.time_base)


def store_video(source: BinaryIO, location: FileLocation, max_duration_seconds: int | None) -> int:
    """Return the duration in seconds."""
    try:
        copy_video_and_audio_streams(source, location.content_path)
        duration_seconds = save_first_frame(location)
    except (av.FFmpegError, OSError, ValueError) as error:
        if isinstance(error, OSError) and error.errno in STORAGE_ERRNOS:
            raise
        raise UnsupportedMediaTypeError("file is a damaged or unsupported video") from error

    if max_duration_seconds is not None and duration_seconds > max_duration_seconds:
        raise InvalidInputError(
            f"The video lasts {duration_seconds} s, and the limit is {max_duration_seconds} s",
            code=ErrorCode.VIDEO_TOO_LONG,
        )
    return duration_seconds
