"""Encodes a storyboard as H.264 and AAC in HLS segments, with a poster."""

from collections.abc import Callable, Sequence
from pathlib import Path

import av
from av.container import OutputContainer
from av.video.reformatter import ColorRange, Colorspace, VideoReformatter
from PIL import Image

from dealwave.pitches.video.format import (
    FRAME_HEIGHT_PX,
    FRAME_RATE,
    FRAME_WIDTH_PX,
    PLAYLIST_FILE_NAME,
    POSTER_FILE_NAME,
)
from dealwave.pitches.video.logo import load_logo
from dealwave.pitches.video.scenes import Scene
from dealwave.pitches.video.soundtrack import SAMPLE_RATE_HZ, Samples, synthesize_soundtrack
from dealwave.pitches.video.timeline import Timeline

SEGMENT_DURATION_SEC = 2
SEGMENT_FRAME_COUNT = SEGMENT_DURATION_SEC * FRAME_RATE
SAMPLES_PER_FRAME = SAMPLE_RATE_HZ // FRAME_RATE
POSTER_QUALITY = 90
HLS_OPTIONS = {"hls_time": str(SEGMENT_DURATION_SEC), "hls_playlist_type": "vod"}
X264_OPTIONS = {
    "preset": "veryfast",
    "crf": "19",
    "threads": "2",
    "g": str(SEGMENT_FRAME_COUNT),
    "colorspace": "bt709",
    "color_primaries": "bt709",
    "color_trc": "bt709",
    # Spends more bits on dark, flat areas, where banding shows first.
    "aq-mode": "3",
}


def add_video_stream(container: OutputContainer) -> av.VideoStream:
    stream = container.add_stream("libx264", rate=FRAME_RATE, options=X264_OPTIONS)
    codec = stream.cctx
    codec.width, codec.height, codec.pix_fmt = FRAME_WIDTH_PX, FRAME_HEIGHT_PX, "yuv420p"
    # Frame threads encode in the background while the next frame is drawn.
    codec.thread_type = "FRAME"
    return stream


def build_video_frame(
    reformatter: VideoReformatter, image: Image.Image, frame_index: int
) -> av.VideoFrame:
    frame = reformatter.reformat(
        av.VideoFrame.from_image(image),
        format="yuv420p",
        dst_colorspace=Colorspace.ITU709,
        dst_color_range=ColorRange.MPEG,
    )
    frame.pts = frame_index
    return frame


def build_audio_frame(soundtrack: Samples, frame_index: int) -> av.AudioFrame:
    start_index = frame_index * SAMPLES_PER_FRAME
    samples = soundtrack[start_index : start_index + SAMPLES_PER_FRAME]
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="fltp", layout="mono")
    frame.sample_rate, frame.pts = SAMPLE_RATE_HZ, start_index
    return frame


def render_video(
    scenes: Sequence[Scene],
    logo_path: Path,
    output_directory: Path,
    report_progress: Callable[[float], None],
) -> None:
    """`report_progress` receives 0 to 1 before each segment; an exception from it cancels."""
    timeline = Timeline(scenes, load_logo(logo_path))
    soundtrack = synthesize_soundtrack([index / FRAME_RATE for index in timeline.boundaries])
    timeline.draw_still(0).save(output_directory / POSTER_FILE_NAME, quality=POSTER_QUALITY)
    reformatter = VideoReformatter()
    playlist_path = str(output_directory / PLAYLIST_FILE_NAME)
    with av.open(playlist_path, "w", format="hls", container_options=HLS_OPTIONS) as container:
        video_stream = add_video_stream(container)
        audio_stream = container.add_stream("aac", rate=SAMPLE_RATE_HZ, layout="mono")
        for frame_index in range(timeline.frame_count):
            if frame_index % SEGMENT_FRAME_COUNT == 0:
                report_progress(frame_index / timeline.frame_count)
            image = timeline.draw_frame(frame_index)
            container.mux(video_stream.encode(build_video_frame(reformatter, image, frame_index)))
            container.mux(audio_stream.encode(build_audio_frame(soundtrack, frame_index)))
        container.mux(video_stream.encode())
        container.mux(audio_stream.encode())


def measure_duration_sec(output_directory: Path) -> float:
    """Count the frames that the segments contain, whatever the playlist declares."""
    with av.open(str(output_directory / PLAYLIST_FILE_NAME)) as container:
        return sum(1 for packet in container.demux(video=0) if packet.size) / FRAME_RATE
