"""Decoding of uploaded audio to 16 kHz mono samples, one block at a time."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from http import HTTPStatus
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from dealwave.core.errors import ServiceError

Samples = NDArray[np.int16]

SAMPLE_RATE_HZ = 16_000
# Playlist formats could make FFmpeg open other files or addresses.
INPUT_OPTIONS = {"format_whitelist": "aac,mov,matroska,ogg,wav,mp3", "protocol_whitelist": "file"}


class AudioError(ServiceError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class UnreadableAudioError(AudioError):
    default_code = "audio_unreadable"


class AudioTooLongError(AudioError):
    default_code = "audio_too_long"


@contextmanager
def open_audio(path: Path) -> Iterator[InputContainer]:
    try:
        with av.open(path, options=INPUT_OPTIONS) as container:
            if not container.streams.audio:
                raise UnreadableAudioError("file has no audio stream")
            yield container
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableAudioError("file is not decodable audio") from error


def decode_blocks(container: InputContainer) -> Iterator[Samples]:
    """Yield blocks of one second; the last one may be shorter."""
    resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE_HZ, frame_size=SAMPLE_RATE_HZ)
    for packet in container.demux(container.streams.audio[0]):
        try:
            frames = packet.decode()
        except av.FFmpegError:
            # A recorder that was killed leaves a truncated last packet.
            continue
        for frame in frames:
            yield from map(convert_frame_to_samples, resampler.resample(frame))
    yield from map(convert_frame_to_samples, resampler.resample(None))


def convert_frame_to_samples(frame: av.AudioFrame) -> Samples:
    return frame.to_ndarray().astype(np.int16).ravel()


def decode_file(path: Path) -> Iterator[Samples]:
    with open_audio(path) as container:
        blocks = decode_blocks(container)
        first_block = next(blocks, None)
        if first_block is None:
            raise UnreadableAudioError("file has no audio samples")
        yield first_block
        yield from blocks


def validate_duration(duration_sec: float, max_duration_sec: int) -> None:
    if duration_sec > max_duration_sec:
        raise AudioTooLongError(
            f"audio must be at most {max_duration_sec} s long, got {duration_sec:.0f} s",
            details={"limitMin": str(max_duration_sec // 60)},
        )


def limit_duration(blocks: Iterable[Samples], max_duration_sec: int) -> Iterator[Samples]:
    """Count decoded samples, because ADTS and streamed WebM headers state no duration."""
    sample_count = 0
    for block in blocks:
        sample_count += len(block)
        validate_duration(sample_count / SAMPLE_RATE_HZ, max_duration_sec)
        yield block
