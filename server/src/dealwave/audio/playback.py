"""The seekable AAC copy of an upload, which every phone can play."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

import av
import numpy as np

from dealwave.audio.decoding import (
    SAMPLE_RATE_HZ,
    Samples,
    UnreadableAudioError,
    convert_frame_to_samples,
    open_audio,
)
from dealwave.audio.loudness import FRAME_SAMPLE_COUNT, Loudness, measure_loudness
from dealwave.core.settings import Settings
from dealwave.media.urls import build_media_url

PLAYBACK_FILE_NAME = "playback.m4a"
PLAYBACK_BIT_RATE = 48_000


@dataclass(frozen=True)
class AudioProfile:
    duration_sec: float
    loudness: Loudness


def build_playback_url(settings: Settings, directory_id: UUID) -> str:
    return build_media_url(settings, directory_id, PLAYBACK_FILE_NAME)


def align_to_frames(blocks: Iterable[Samples]) -> Iterator[Samples]:
    """Regroup `blocks` so that only the last one ends inside a loudness frame."""
    remainder: Samples = np.empty(0, np.int16)
    for block in blocks:
        samples = np.concatenate([remainder, block])
        aligned, remainder = np.split(samples, [len(samples) - len(samples) % FRAME_SAMPLE_COUNT])
        if len(aligned):
            yield aligned
    if len(remainder):
        yield remainder


def convert_samples_to_frame(samples: Samples) -> av.AudioFrame:
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), "s16", "mono")
    frame.sample_rate = SAMPLE_RATE_HZ
    return frame


def encode_blocks(blocks: Iterable[Samples], output_path: Path) -> AudioProfile:
    sample_count = 0
    loudness_blocks = []
    with av.open(output_path, "w", "ipod", options={"movflags": "faststart"}) as container:
        stream = container.add_stream(
            "aac", SAMPLE_RATE_HZ, {"aac_coder": "fast"}, layout="mono", bit_rate=PLAYBACK_BIT_RATE
        )
        for block in align_to_frames(blocks):
            frame = convert_samples_to_frame(block)
            frame.pts = sample_count
            container.mux(stream.encode(frame))
            sample_count += len(block)
            loudness_blocks.append(measure_loudness(block))
        if sample_count == 0:
            raise UnreadableAudioError("blocks contain no audio samples")
        container.mux(stream.encode(None))
    return AudioProfile(sample_count / SAMPLE_RATE_HZ, np.concatenate(loudness_blocks))


def write_playback_file(blocks: Iterable[Samples], output_directory: Path) -> AudioProfile:
    """Write the file atomically, so that a repeated job never exposes a partial one."""
    temporary_path = output_directory / f".{uuid4().hex}"
    try:
        profile = encode_blocks(blocks, temporary_path)
        temporary_path.replace(output_directory / PLAYBACK_FILE_NAME)
    finally:
        temporary_path.unlink(missing_ok=True)
    return profile


def read_playback_samples(directory: Path, start_sec: float, end_sec: float) -> Samples:
    resampler = av.AudioResampler("s16")
    blocks = []
    with open_audio(directory / PLAYBACK_FILE_NAME) as container:
        container.seek(int(start_sec * av.time_base))
        for frame in container.decode(audio=0):
            blocks += [convert_frame_to_samples(block) for block in resampler.resample(frame)]
            if (frame.time or 0) >= end_sec:
                break
    return np.concatenate(blocks)
