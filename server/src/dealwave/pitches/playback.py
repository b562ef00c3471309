"""The files of a rendered pitch and their signed URLs."""

from dealwave.core.settings import Settings
from dealwave.media.urls import build_media_url
from dealwave.pitches.models import PitchVideo
from dealwave.pitches.schemas import PitchPlayback
from dealwave.pitches.video.format import PLAYLIST_FILE_NAME, POSTER_FILE_NAME


def build_playback(settings: Settings, pitch: PitchVideo) -> PitchPlayback:
    if pitch.playback_id is None or pitch.duration_sec is None:
        raise ValueError(f"pitch {pitch.id} has no video in state '{pitch.state}'")
    return PitchPlayback(
        playlist_url=build_media_url(settings, pitch.playback_id, PLAYLIST_FILE_NAME),
        poster_url=build_media_url(settings, pitch.playback_id, POSTER_FILE_NAME),
        duration_sec=pitch.duration_sec,
    )
