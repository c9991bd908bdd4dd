"""Stores videos as streamable MP4 without metadata. Nothing is re-encoded."""

from pathlib import Path
from typing import BinaryIO

import av

from promyk.errors import ErrorCode, InvalidInputError, UnsupportedMediaTypeError
from promyk.media.images import check_pixel_count, save_thumbnail
from promyk.media.storage import FileLocation


def copy_video_and_audio_streams(source: BinaryIO, destination: Path) -> None:
    """Location is held in container tags and in data tracks, and neither is copied."""
    # Without `format`, FFmpeg would also accept images and playlists.
    with (
        av.open(source, "r", format="mov") as original,
        av.open(destination, "w", format="mp4", options={"movflags": "+faststart"}) as copy,
    ):
        if not original.streams.video:
            raise UnsupportedMediaTypeError("file has no video track")

        streams = [original.streams.video[0], *original.streams.audio[:1]]
        copied_streams = {stream.index: copy.add_stream_from_template(stream) for stream in streams}

        for packet in original.demux(*streams):
            # The demuxer ends each stream with an empty packet.
            if packet.dts is not None:
                packet.stream = copied_streams[packet.stream_index]
                copy.mux(packet)


def save_first_frame(location: FileLocation) -> int:
    """Write the thumbnail of the stored video and return the duration in whole seconds."""
    with av.open(location.content_path, "r", format="mov") as video:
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
    except OSError:
        # A storage failure, such as a full disk: the client must keep the file and retry.
        raise
    except (av.FFmpegError, ValueError) as error:
        raise UnsupportedMediaTypeError("file is a damaged or unsupported video") from error

    if max_duration_seconds is not None and duration_seconds > max_duration_seconds:
        raise InvalidInputError(
            f"The video lasts {duration_seconds} s, and the limit is {max_duration_seconds} s",
            code=ErrorCode.VIDEO_TOO_LONG,
        )
    return duration_seconds
