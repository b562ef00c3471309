"""A PocketSphinx language model that is restricted to the words of example sentences."""

import re
from collections.abc import Sequence
from tempfile import NamedTemporaryFile

from pocketsphinx import Decoder
from pocketsphinx.lm import ArpaBoLM

SEARCH_NAME = "examples"
WORD_PATTERN = re.compile(r"[a-z]+(?:'[a-z]+)?")
MIN_COMPOUND_PART_LENGTH = 2


def find_compound_pronunciation(decoder: Decoder, word: str) -> str | None:
    """Pronounce a name such as "voltgrid" as the two dictionary words that it joins."""
    for index in range(len(word) - MIN_COMPOUND_PART_LENGTH, MIN_COMPOUND_PART_LENGTH - 1, -1):
        parts = [decoder.lookup_word(word[:index]), decoder.lookup_word(word[index:])]
        if all(parts):
            return " ".join(parts)
    return None


def activate_language_model(decoder: Decoder, example_sentences: Sequence[str]) -> None:
    sentences = [WORD_PATTERN.findall(sentence.lower()) for sentence in example_sentences]
    vocabulary = {word for words in sentences for word in words}
    for word in sorted(vocabulary):
        if not decoder.lookup_word(word) and (phones := find_compound_pronunciation(decoder, word)):
            decoder.add_word(word, phones, update=False)
    model = ArpaBoLM(text="\n".join(map(" ".join, sentences)), add_start=True)
    model.compute()
    with NamedTemporaryFile("w", suffix=".arpa") as model_file:
        model.write(model_file)
        model_file.flush()
        decoder.add_lm_file(SEARCH_NAME, model_file.name)
    decoder.activate_search(SEARCH_NAME)
