import pytest
from pydantic import ValidationError

from promyk.settings import Settings


def test_the_secret_key_has_no_default(settings, monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)
    values = dict(settings)
    del values["secret_key"]

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**values)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", "x" * 31),
        ("public_base_url", "http://api.example.com"),
        ("smtp_tls_mode", "none"),
        ("database_url", "sqlite:///promyk.db"),
        ("app_base_url", "promyk"),
    ],
)
def test_an_unsafe_or_malformed_setting_is_refused(settings, name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**dict(settings) | {name: value})
