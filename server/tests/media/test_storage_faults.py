from contextlib import contextmanager
from io import BytesIO
from unittest.mock import patch
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from promyk.media.schemas import UploadFields
from promyk.media.tasks import delete_unused_media
from promyk.media.uploads import stage_file
from tests.helpers import advance_clock, get_error
from tests.media.files import PDF_CONTENT, post_file, upload_file


@contextmanager
def lose_commit_acknowledgements(session_factory):
    dialect = session_factory.kw["bind"].dialect

    def commit_and_raise(connection):
        connection.commit()
        raise psycopg.OperationalError

    with patch.object(dialect, "do_commit", commit_and_raise):
        yield


async def test_a_file_survives_a_commit_whose_acknowledgement_is_lost(
    staff_client, session_factory
):
    upload_id = str(uuid4())
    with lose_commit_acknowledgements(session_factory):
        failure = await post_file(staff_client, PDF_CONTENT, "document", upload_id=upload_id)

    file_key = await upload_file(staff_client, PDF_CONTENT, "document", upload_id=upload_id)

    assert failure.status_code == 503
    assert (await staff_client.get(f"/media/{file_key}")).content == PDF_CONTENT


async def test_a_file_whose_row_cannot_be_inserted_is_not_kept(staff_client, list_stored_files):
    with patch.object(Session, "flush", side_effect=OperationalError(None, None, OSError())):
        await post_file(staff_client, PDF_CONTENT, "document")

    assert list_stored_files() == []


async def test_an_unusable_media_directory_asks_for_a_retry(
    staff_client, settings, monkeypatch, tmp_path
):
    (tmp_path / "file").touch()
    monkeypatch.setattr(settings, "media_directory", tmp_path / "file")

    response = await post_file(staff_client, PDF_CONTENT, "document")

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize(("hour_count", "expected_count"), [(23, 1), (25, 0)])
async def test_a_file_left_by_a_crash_lasts_one_day(
    settings, staff, list_stored_files, hour_count, expected_count
):
    stage_file(settings, staff, UploadFields(purpose="document", name="a"), BytesIO(PDF_CONTENT))

    with advance_clock(hours=hour_count):
        await delete_unused_media(settings)

    assert len(list_stored_files()) == expected_count
