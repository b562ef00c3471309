"""Synthesised speech and encoded audio for tests and benchmarks."""

import subprocess
from collections.abc import Iterable
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Literal

import av
import numpy as np

from dealwave.audio.decoding import Samples, decode_file
from dealwave.audio.playback import convert_samples_to_frame
from dealwave.transcription.remote import encode_wav

# The espeak-ng voice and speed that PocketSphinx recognises best.
ESPEAK_COMMAND = ["espeak-ng", "-v", "en-us+klatt", "-s", "130", "--stdin"]
PHONE_SAMPLE_RATE_HZ = 22_050
OPUS_SAMPLE_RATE_HZ = 48_000
BIT_RATE = 64_000


def synthesize_samples(text: str) -> Samples:
    with TemporaryDirectory() as directory:
        path = Path(directory, "speech.wav")
        subprocess.run([*ESPEAK_COMMAND, "-w", path], input=text, text=True, check=True)
        return np.concatenate(list(decode_file(path)))


def synthesize_speech(text: str) -> bytes:
    """Return `text` as a WAV file."""
    return encode_wav(synthesize_samples(text))


def encode_audio(
    blocks: Iterable[Samples], container_format: Literal["adts", "ipod", "webm"] = "adts"
) -> bytes:
    """Encode AAC as a phone does, or, in WebM, Opus as the browser preview does."""
    output = BytesIO()
    with av.open(output, "w", container_format) as container:
        stream = (
            container.add_stream("libopus", OPUS_SAMPLE_RATE_HZ)
            if container_format == "webm"
            else container.add_stream("aac", PHONE_SAMPLE_RATE_HZ, {"aac_coder": "fast"})
        )
        stream.cctx.layout = "mono"
        stream.cctx.bit_rate = BIT_RATE
        for block in blocks:
            container.mux(stream.encode(convert_samples_to_frame(block)))
        container.mux(stream.encode(None))
    return output.getvalue()
