"""A quiet synthesised backing track: one chord per scene, as a pad and an arpeggio."""

from collections.abc import Sequence
from itertools import cycle, islice, pairwise

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE_HZ = 44_100
# MIDI note numbers, bass first: Cadd9, then Am7, Fmaj7, Dm7 and Gsus4.
TONIC_CHORD = (48, 60, 64, 67, 74)
PASSING_CHORDS = (
    (45, 60, 64, 69, 76),
    (41, 60, 65, 69, 76),
    (50, 62, 65, 69, 72),
    (43, 62, 67, 72, 74),
)
ARPEGGIO_STEP_SEC = 0.25
PLUCK_DURATION_SEC = 1.2
PLUCK_ATTACK_SEC = 0.006
PAD_ATTACK_SEC = 0.4
PAD_OVERLAP_SEC = 0.8
PAD_GAIN = 0.35
OVERTONE_GAIN = 0.2
FADE_OUT_SEC = 1
PEAK_AMPLITUDE = 0.35

Samples = NDArray[np.float32]


def synthesize_note(note: int, *, duration_sec: float, attack_sec: float, decay: int) -> Samples:
    """`decay` is the exponent of the fall to silence at `duration_sec`."""
    time_sec = np.arange(round(duration_sec * SAMPLE_RATE_HZ)) / SAMPLE_RATE_HZ
    phase = 2 * np.pi * 440 * 2 ** ((note - 69) / 12) * time_sec
    envelope = np.minimum(time_sec / attack_sec, 1) * (1 - time_sec / duration_sec) ** decay
    return np.asarray((np.sin(phase) + OVERTONE_GAIN * np.sin(2 * phase)) * envelope, np.float32)


def mix_samples(track: Samples, samples: Samples, start_sec: float) -> None:
    target = track[round(start_sec * SAMPLE_RATE_HZ) :][: len(samples)]
    target += samples[: len(target)]


def mix_chord(track: Samples, chord: Sequence[int], start_sec: float, end_sec: float) -> None:
    duration_sec = end_sec - start_sec + PAD_OVERLAP_SEC
    for note in chord:
        pad = synthesize_note(note, duration_sec=duration_sec, attack_sec=PAD_ATTACK_SEC, decay=1)
        mix_samples(track, pad * PAD_GAIN, start_sec)
    for time_sec, note in zip(np.arange(start_sec, end_sec, ARPEGGIO_STEP_SEC), cycle(chord[1:])):
        pluck = synthesize_note(
            note, duration_sec=PLUCK_DURATION_SEC, attack_sec=PLUCK_ATTACK_SEC, decay=6
        )
        mix_samples(track, pluck, float(time_sec))


def synthesize_soundtrack(boundaries_sec: Sequence[float]) -> Samples:
    """Return mono samples. `boundaries_sec` is the start of each scene, then the video's end."""
    scene_spans = list(pairwise(boundaries_sec))
    chords = [TONIC_CHORD, *islice(cycle(PASSING_CHORDS), len(scene_spans) - 1)]
    chords[-1] = TONIC_CHORD
    track = np.zeros(round(boundaries_sec[-1] * SAMPLE_RATE_HZ), np.float32)
    for chord, (start_sec, end_sec) in zip(chords, scene_spans, strict=True):
        mix_chord(track, chord, start_sec, end_sec)
    remaining_sec = np.arange(len(track), 0, -1) / SAMPLE_RATE_HZ
    track *= np.minimum(remaining_sec / FADE_OUT_SEC, 1) * PEAK_AMPLITUDE / np.abs(track).max()
    return track
