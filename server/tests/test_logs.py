from promyk.logs import format_exception


def test_an_exception_is_logged_without_its_detail_lines():
    error = ValueError("duplicate key\nDETAIL: Key (email)=(anna@example.com) already exists.")

    event = format_exception(None, "error", {"exc_info": error})

    assert event == {"exception": "ValueError: duplicate key"}
