from promyk.media.throttle import UploadThrottle


def test_the_first_chunk_has_no_delay():
    throttle = UploadThrottle(bytes_per_second=1000)

    assert throttle.reserve_bytes(500, now_seconds=10) == 0


def test_a_chunk_waits_for_all_earlier_chunks():
    throttle = UploadThrottle(bytes_per_second=1000)
    throttle.reserve_bytes(500, now_seconds=10)
    throttle.reserve_bytes(250, now_seconds=10)

    assert throttle.reserve_bytes(500, now_seconds=10) == 0.75


def test_idle_time_does_not_allow_a_later_burst():
    throttle = UploadThrottle(bytes_per_second=1000)
    throttle.reserve_bytes(500, now_seconds=10)
    throttle.reserve_bytes(500, now_seconds=100)

    assert throttle.reserve_bytes(500, now_seconds=100) == 0.5
