"""The built-in recogniser: PocketSphinx with the US English model in its package."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from anyio import to_thread
from pocketsphinx import Decoder

from dealwave.audio.decoding import Samples
from dealwave.transcription.language_model import create_restricted_decoder
from dealwave.transcription.transcriber import Utterance

DECODER_FRAMES_PER_SEC = 100
# About -55 dBFS.
NOISE_FLOOR_RMS = 60
# Bounds the states searched per frame, so that noisy audio cannot slow decoding down.
SEARCH_OPTIONS = {"maxhmmpf": 3000}
SENTENCE_PAUSE_SEC = 0.3
MAX_UTTERANCE_WORD_COUNT = 30
# Excludes fillers ("<sil>", "[NOISE]") and a pronunciation's number ("the(2)").
SPOKEN_WORD_PATTERN = re.compile(r"[^<\[(]+")


@dataclass(frozen=True)
class TimedWord:
    text: str
    start_sec: float
    end_sec: float


def create_decoder(example_sentences: Sequence[str]) -> Decoder:
    if example_sentences:
        return create_restricted_decoder(example_sentences)
    return Decoder(loglevel="FATAL", **SEARCH_OPTIONS)


def add_noise_floor(samples: Samples) -> Samples:
    """Fill digital silence, as in synthesised speech, which the acoustic model mishears."""
    noise = np.random.default_rng(0).normal(0, NOISE_FLOOR_RMS, len(samples))
    limits = np.iinfo(np.int16)
    return np.clip(samples + noise, limits.min, limits.max).astype(np.int16)


def recognize_words(samples: Samples, example_sentences: Sequence[str]) -> list[TimedWord]:
    decoder = create_decoder(example_sentences)
    audio = add_noise_floor(samples) if example_sentences else samples
    decoder.start_utt()
    decoder.process_raw(audio.tobytes(), full_utt=True)
    decoder.end_utt()
    return [
        TimedWord(
            text=match.group(),
            start_sec=segment.start_frame / DECODER_FRAMES_PER_SEC,
            end_sec=segment.end_frame / DECODER_FRAMES_PER_SEC,
        )
        for segment in decoder.seg() or []
        if (match := SPOKEN_WORD_PATTERN.match(segment.word))
    ]


def split_at_pauses(words: Sequence[TimedWord]) -> list[list[TimedWord]]:
    groups: list[list[TimedWord]] = []
    for word in words:
        continues_group = (
            groups
            and word.start_sec - groups[-1][-1].end_sec < SENTENCE_PAUSE_SEC
            and len(groups[-1]) < MAX_UTTERANCE_WORD_COUNT
        )
        if continues_group:
            groups[-1].append(word)
        else:
            groups.append([word])
    return groups


def build_utterance(words: Sequence[TimedWord]) -> Utterance:
    text = " ".join(word.text for word in words).capitalize()
    return Utterance(words[0].start_sec, re.sub(r"\bi\b", "I", text))


@dataclass
class SphinxTranscriber:
    example_sentences: Sequence[str] = ()
    is_draft: bool = True

    async def transcribe_samples(self, samples: Samples) -> list[Utterance]:
        words = await to_thread.run_sync(recognize_words, samples, self.example_sentences)
        return [build_utterance(group) for group in split_at_pauses(words)]
