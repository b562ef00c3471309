"""Loudness per frame, and what follows from it: waveforms, speech detection and cut points."""

import numpy as np
from numpy.typing import NDArray

from dealwave.audio.decoding import SAMPLE_RATE_HZ, Samples

Loudness = NDArray[np.float64]

FRAMES_PER_SEC = 10
FRAME_SAMPLE_COUNT = SAMPLE_RATE_HZ // FRAMES_PER_SEC
WAVEFORM_LEVEL_COUNT = 64
# About -60 dBFS.
SILENCE_RMS = 33
QUIET_SPEECH_RMS = 300
NOISE_FLOOR_PERCENTILE = 5
SPEECH_TO_NOISE_RATIO = 1.5
MIN_SPEECH_FRAME_COUNT = 3
PAUSE_FRAME_COUNT = 3


def measure_loudness(samples: Samples) -> Loudness:
    """Return the RMS amplitude of each frame; a partial last frame counts as one."""
    starts = np.arange(0, len(samples), FRAME_SAMPLE_COUNT)
    energies = np.add.reduceat(np.square(samples, dtype=np.float64), starts)
    loudness: Loudness = np.sqrt(energies / np.diff(starts, append=len(samples)))
    return loudness


def has_speech(samples: Samples) -> bool:
    """Tell speech from silence and steady noise, for which recognisers invent words."""
    loudness = measure_loudness(samples)
    noise_floor = float(np.percentile(loudness, NOISE_FLOOR_PERCENTILE))
    threshold = max(SILENCE_RMS, noise_floor * SPEECH_TO_NOISE_RATIO)
    return int(np.count_nonzero(loudness > threshold)) >= MIN_SPEECH_FRAME_COUNT


def build_waveform(loudness: Loudness) -> list[float]:
    """Return at most `WAVEFORM_LEVEL_COUNT` evenly spaced levels from 0 to 1."""
    level_count = min(WAVEFORM_LEVEL_COUNT, len(loudness))
    # Sampled, because the mean of a minute of speech is the same in every minute.
    levels = loudness[np.linspace(0, len(loudness) - 1, level_count, dtype=int)]
    peak = max(levels.max(), QUIET_SPEECH_RMS)
    return [round(float(level / peak), 2) for level in levels]


def find_chunk_boundaries(loudness: Loudness, *, min_sec: int, max_sec: int) -> list[float]:
    """Return the times of the quietest pauses that lie `min_sec` to `max_sec` apart."""
    smoothed_loudness = np.convolve(loudness, np.ones(PAUSE_FRAME_COUNT), mode="same")
    boundaries_sec = []
    frame_index = 0
    while len(loudness) - frame_index > max_sec * FRAMES_PER_SEC:
        # Both bounds are exclusive, so that rounding cannot put a length in seconds outside them.
        search_start = frame_index + min_sec * FRAMES_PER_SEC + 1
        search_end = frame_index + max_sec * FRAMES_PER_SEC
        frame_index = search_start + int(smoothed_loudness[search_start:search_end].argmin())
        boundaries_sec.append(frame_index / FRAMES_PER_SEC)
    return boundaries_sec
