from enum import StrEnum


class ModelFailure(StrEnum):
    """The app translates these values as `errors.<value>`."""

    TIMEOUT = "model_timeout"
    BUSY = "model_busy"
    UNAVAILABLE = "model_unavailable"
    EMPTY_REPLY = "model_empty_reply"
    INVALID_REPLY = "model_invalid_reply"


class ModelError(Exception):
    """The model server gave no usable reply."""

    def __init__(self, failure: ModelFailure) -> None:
        super().__init__(f"model request failed: {failure}")
        self.failure = failure
