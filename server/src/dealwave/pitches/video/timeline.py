"""Draws any frame of a storyboard."""

from bisect import bisect_right
from collections.abc import Sequence
from itertools import accumulate

from PIL import Image

from dealwave.pitches.video.backdrop import Backdrop
from dealwave.pitches.video.format import FRAME_RATE
from dealwave.pitches.video.layouts import lay_out_scene
from dealwave.pitches.video.logo import build_logo_tile
from dealwave.pitches.video.palette import build_palette
from dealwave.pitches.video.scenes import Scene

# This long before a scene ends, its entrances have finished and its exit has not begun.
STILL_OFFSET_FRAME_COUNT = 10


class Timeline:
    def __init__(self, scenes: Sequence[Scene], logo: Image.Image) -> None:
        palette = build_palette(logo)
        logo_tile = build_logo_tile(logo)
        self.columns = [lay_out_scene(scene, palette, logo_tile) for scene in scenes]
        frame_counts = (round(scene.duration_sec * FRAME_RATE) for scene in scenes)
        # The first frame index of each scene, followed by the frame count.
        self.boundaries = list(accumulate(frame_counts, initial=0))
        self.frame_count = self.boundaries[-1]
        self.backdrop = Backdrop(palette, self.frame_count)

    def draw_frame(self, frame_index: int) -> Image.Image:
        scene_index = bisect_right(self.boundaries, frame_index) - 1
        frame = self.backdrop.draw_frame(frame_index)
        self.columns[scene_index].draw_on(
            frame,
            elapsed_sec=(frame_index - self.boundaries[scene_index]) / FRAME_RATE,
            remaining_sec=(self.boundaries[scene_index + 1] - frame_index) / FRAME_RATE,
        )
        return frame

    def draw_still(self, scene_index: int) -> Image.Image:
        return self.draw_frame(self.boundaries[scene_index + 1] - STILL_OFFSET_FRAME_COUNT)
