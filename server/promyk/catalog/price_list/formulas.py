"""Keeps exported text from being evaluated by a spreadsheet (CSV injection)."""

import re

# Text that already starts with apostrophes gets one more, so that unescaping restores it exactly.
_FORMULA_START = re.compile(r"'*\s*[=+\-@]")


def escape_formula(text: str) -> str:
    return f"'{text}" if _FORMULA_START.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if _FORMULA_START.match(text) else text
