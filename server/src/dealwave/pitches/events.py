from typing import Literal
from uuid import UUID

from dealwave.core.events import Event
from dealwave.pitches.models import PitchState


class PitchStateEvent(Event):
    """For the startup: the state, step or progress of a pitch has changed."""

    type: Literal["pitch.state"] = "pitch.state"
    pitch_id: UUID
    state: PitchState


class PitchCreditGrantedEvent(Event):
    """For the startup."""

    type: Literal["pitch.credit.granted"] = "pitch.credit.granted"


class PitchPublicationChangedEvent(Event):
    """For the fund: a pitch was published or unpublished, or its URLs have changed."""

    type: Literal["pitch.publication.changed"] = "pitch.publication.changed"
