"""Identifies a file by its content. The name and the declared type are not trusted."""

import re
import unicodedata
from dataclasses import dataclass
from typing import BinaryIO

from promyk.errors import UnsupportedMediaTypeError
from promyk.media.models import MediaKind

SIGNATURE_LENGTH = 12
KNOWN_EXTENSION = re.compile(r"\.(jpe?g|png|heic|pdf|mp4|m4v|mov)$", re.IGNORECASE)


@dataclass(frozen=True)
class FileType:
    kind: MediaKind
    mime: str
    # The first one is the default.
    extensions: tuple[str, ...]
    signature: bytes


# Videos are stored as MP4, whichever of the two containers they arrive in.
FILE_TYPES = [
    FileType(MediaKind.IMAGE, "image/jpeg", (".jpg", ".jpeg"), rb"\xff\xd8\xff"),
    FileType(MediaKind.IMAGE, "image/png", (".png",), rb"\x89PNG\r\n\x1a\n"),
    FileType(MediaKind.PDF, "application/pdf", (".pdf",), rb"%PDF-"),
    FileType(MediaKind.VIDEO, "video/mp4", (".mp4",), rb"....ftyp(?!hei|mif1|msf1|avi[fs])"),
]


def detect_file_type(source: BinaryIO) -> FileType:
    header = source.read(SIGNATURE_LENGTH)
    source.seek(0)

    for file_type in FILE_TYPES:
        if re.match(file_type.signature, header, re.DOTALL):
            return file_type
    raise UnsupportedMediaTypeError("file is not a JPEG, PNG, MP4, MOV or PDF")


def build_file_name(uploaded_name: str, file_type: FileType) -> str:
    """Return one path segment whose extension agrees with the content."""
    name = re.sub(r"[/\\]", "_", unicodedata.normalize("NFC", uploaded_name))
    if name.lower().endswith(file_type.extensions):
        return name
    return (KNOWN_EXTENSION.sub("", name) or file_type.kind) + file_type.extensions[0]
