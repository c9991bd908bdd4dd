from uuid import uuid4


def build_content_update(**overrides):
    return {
        "kind": "article",
        "language": "pl",
        "title": "Artykuł",
        "summary": "",
        "body": "Treść.",
        "cover": "heat_pump",
        "tags": [],
        "is_published": True,
    } | overrides


def build_content(**overrides):
    return {"id": str(uuid4())} | build_content_update(**overrides)
