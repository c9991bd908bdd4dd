from datetime import timedelta

import pytest
import time_machine

from promyk.clock import get_now
from promyk.errors import ConflictError, ForbiddenError, InvalidInputError
from promyk.media.models import MediaFileRow, MediaKind, MediaPurpose
from promyk.media.service import attach_file, release_files
from promyk.media.storage import get_file_location
from promyk.media.tasks import delete_unused_media
from tests.media.files import upload_file


@pytest.fixture
def attach_media_file(session_factory, staff):
    async def attach_as_staff(file_key, purpose=MediaPurpose.REWARD_IMAGE, **options):
        async with session_factory.begin() as session:
            await attach_file(session, staff, file_key, purpose, **options)

    return attach_as_staff


@pytest.fixture
async def reward_image_key(staff_client):
    return await upload_file(staff_client, purpose="reward_image")


@pytest.fixture
async def released_key(session_factory, attach_media_file, reward_image_key):
    await attach_media_file(reward_image_key)
    async with session_factory.begin() as session:
        await release_files(session, MediaFileRow.file_key == reward_image_key)
    return reward_image_key


async def purge_after(settings, day_count):
    with time_machine.travel(get_now() + timedelta(days=day_count)):
        await delete_unused_media(settings)


def is_stored(settings, file_key):
    return get_file_location(settings, file_key).directory.exists()


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
async def test_another_customer_cannot_read_an_upload(
    customer_client, other_customer_client, suffix
):
    file_key = await upload_file(customer_client)

    response = await other_customer_client.get(f"/media/{file_key}{suffix}")

    assert response.status_code == 403


async def test_an_unattached_reward_image_is_private(customer_client, reward_image_key):
    assert (await customer_client.get(f"/media/{reward_image_key}")).status_code == 403


@pytest.mark.parametrize("purpose", [MediaPurpose.REWARD_IMAGE, MediaPurpose.KNOWLEDGE_FILE])
async def test_any_signed_in_user_reads_an_attached_shared_file(
    staff_client, salesperson_client, attach_media_file, purpose
):
    file_key = await upload_file(staff_client, purpose=purpose.value)

    await attach_media_file(file_key, purpose)

    assert (await salesperson_client.get(f"/media/{file_key}")).status_code == 200


async def test_a_shared_file_needs_a_session(anonymous_client, attach_media_file, reward_image_key):
    await attach_media_file(reward_image_key)

    assert (await anonymous_client.get(f"/media/{reward_image_key}")).status_code == 401


async def test_only_the_uploader_attaches_a_file(customer_client, attach_media_file):
    file_key = await upload_file(customer_client)

    with pytest.raises(ForbiddenError):
        await attach_media_file(file_key, MediaPurpose.TICKET_ATTACHMENT)


async def test_a_document_cannot_become_a_shared_file(staff_client, attach_media_file):
    file_key = await upload_file(staff_client, purpose="document")

    with pytest.raises(InvalidInputError):
        await attach_media_file(file_key, MediaPurpose.REWARD_IMAGE)


async def test_a_record_can_require_a_kind(attach_media_file, reward_image_key):
    with pytest.raises(InvalidInputError):
        await attach_media_file(reward_image_key, kinds=[MediaKind.VIDEO])


async def test_a_file_belongs_to_one_record(attach_media_file, reward_image_key):
    await attach_media_file(reward_image_key)

    with pytest.raises(ConflictError):
        await attach_media_file(reward_image_key)


async def test_a_released_file_is_unreadable_at_once(staff_client, released_key):
    assert (await staff_client.get(f"/media/{released_key}")).status_code == 404


async def test_the_task_deletes_a_released_file(settings, released_key):
    await delete_unused_media(settings)

    assert not is_stored(settings, released_key)


@pytest.mark.parametrize(("day_count", "expected"), [(29, True), (31, False)])
async def test_an_unattached_file_lasts_30_days(settings, reward_image_key, day_count, expected):
    await purge_after(settings, day_count)

    assert is_stored(settings, reward_image_key) is expected


async def test_an_attached_file_is_never_purged(settings, attach_media_file, reward_image_key):
    await attach_media_file(reward_image_key)

    await purge_after(settings, 400)

    assert is_stored(settings, reward_image_key)


async def test_a_purged_key_asks_for_a_new_upload(settings, attach_media_file, reward_image_key):
    await purge_after(settings, 31)

    with pytest.raises(InvalidInputError, match="upload the file again"):
        await attach_media_file(reward_image_key)
