import pytest


@pytest.fixture
def list_stored_files(settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    return lambda: list(tmp_path.rglob("content"))
