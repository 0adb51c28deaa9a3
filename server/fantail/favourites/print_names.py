"""The rules for the name that a store prints on a paper ticket.

The app applies the same rules in `utils/printName.js`. Both run against
`tests/favourites/print_name_cases.json`.
"""

import unicodedata

import regex

from fantail.errors import ServiceError

MAX_PRINT_NAME_LENGTH = 20
# Normalisation takes quadratic time on a run of marks, so longer text is refused as it is.
MAX_UNNORMALISED_LENGTH = 1_000

PLAIN_REPLACEMENTS = (
    (regex.compile(r"[\u2018-\u201b\u2032]"), "'"),
    (regex.compile(r"[\u201c-\u201f\u2033]"), '"'),
    (regex.compile(r"[\u2010-\u2015\u2212]"), "-"),
    (regex.compile(r"\p{Zs}+"), " "),
)

# A mark is printable only on a letter. Persian and Sinhala spell words with the two joiners, so
# those are printable inside a word, after an Arabic letter or a mark.
PRINTABLE_PREFIX = regex.compile(
    r"(?:"
    r"(?=\p{Script=Arabic})\p{L}\u200c(?=\p{L})"
    r"|\p{L}(?:[\p{Mn}\p{Mc}]+(?:[\u200c\u200d](?=\p{L}))?)?"
    r"|[\p{Nd}\p{P}\x20-\x7e]"
    r")*"
)

# Unicode classes some emoji and some invisible characters as letters, marks or punctuation.
EMOJI_OR_INVISIBLE = regex.compile(
    r"(?![\u200c\u200d])[\p{Extended_Pictographic}\p{Default_Ignorable_Code_Point}]"
)


class PrintNameError(ServiceError):
    def __init__(self, code: str, message: str, details: dict[str, object]) -> None:
        super().__init__(422, code, message, details)


def normalise_print_name(text: str | None) -> str | None:
    """Return `text` as it will print, or None if it is blank.

    Raises PrintNameError if it has an unprintable character or too many code points.
    """
    text = text or ""
    if len(text) > MAX_UNNORMALISED_LENGTH:
        raise _build_length_error(len(text))
    print_name = unicodedata.normalize("NFC", text)
    for pattern, replacement in PLAIN_REPLACEMENTS:
        print_name = pattern.sub(replacement, print_name)
    print_name = print_name.strip(" ")

    character = find_unprintable_character(print_name)
    if character is not None:
        code_point = f"U+{ord(character):04X}"
        character_name = unicodedata.name(character, "control or unassigned character")
        raise PrintNameError(
            "print_name_unprintable",
            f"printName contains {code_point} ({character_name}), which cannot be printed.",
            {"codePoint": code_point},
        )
    if len(print_name) > MAX_PRINT_NAME_LENGTH:
        raise _build_length_error(len(print_name))
    return print_name or None


def find_unprintable_character(print_name: str) -> str | None:
    prefix = PRINTABLE_PREFIX.match(print_name)
    index = prefix.end() if prefix else 0
    if excluded := EMOJI_OR_INVISIBLE.search(print_name):
        index = min(index, excluded.start())
    return print_name[index] if index < len(print_name) else None


def _build_length_error(length: int) -> PrintNameError:
    return PrintNameError(
        "print_name_too_long",
        f"printName has {length} characters; the maximum is {MAX_PRINT_NAME_LENGTH}.",
        {"length": length, "maxLength": MAX_PRINT_NAME_LENGTH},
    )
