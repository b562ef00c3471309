"""A PocketSphinx decoder that is restricted to the words of example sentences."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

from pocketsphinx import Config, Decoder
from pocketsphinx.lm import ArpaBoLM

WORD_PATTERN = re.compile(r"[a-z]+(?:'[a-z]+)?")
MIN_COMPOUND_PART_LENGTH = 2


@cache
def load_pronunciations() -> dict[str, list[str]]:
    pronunciations = defaultdict(list)
    for line in Path(Config()["dict"]).read_text(encoding="utf-8").splitlines():
        entry, phones = line.split(maxsplit=1)
        pronunciations[entry.partition("(")[0]].append(phones)
    return dict(pronunciations)


def find_pronunciations(word: str) -> list[str]:
    """Pronounce an unknown name, such as "voltgrid", as the two dictionary words that it joins."""
    pronunciations = load_pronunciations()
    if word in pronunciations:
        return pronunciations[word]
    return [
        f"{pronunciations[word[:index]][0]} {pronunciations[word[index:]][0]}"
        for index in range(MIN_COMPOUND_PART_LENGTH, len(word) - MIN_COMPOUND_PART_LENGTH + 1)
        if word[:index] in pronunciations and word[index:] in pronunciations
    ]


def build_dictionary_lines(words: Iterable[str]) -> Iterator[str]:
    for word in words:
        for index, phones in enumerate(find_pronunciations(word)):
            yield f"{word}({index + 1}) {phones}" if index else f"{word} {phones}"


def create_restricted_decoder(example_sentences: Sequence[str]) -> Decoder:
    corpus = "\n".join(" ".join(WORD_PATTERN.findall(text.lower())) for text in example_sentences)
    model = ArpaBoLM(text=corpus, add_start=True)
    model.compute()
    with TemporaryDirectory() as directory:
        model_path = Path(directory, "examples.arpa")
        model.write_file(str(model_path))
        # Loading the full dictionary beside a small language model takes seconds.
        dictionary_path = Path(directory, "examples.dict")
        dictionary_path.write_text("\n".join(build_dictionary_lines(sorted(set(corpus.split())))))
        return Decoder(lm=str(model_path), dict=str(dictionary_path), loglevel="FATAL")
