import unicodedata


def build_product_key(category: str, brand: str, model: str) -> str:
    """Identify a product by category, brand and model, ignoring case and repeated spaces."""
    parts = (" ".join(part.split()) for part in (category, brand, model))
    return unicodedata.normalize("NFC", "\n".join(parts)).casefold()
