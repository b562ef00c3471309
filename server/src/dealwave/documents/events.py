from typing import Literal

from dealwave.core.events import Event


class DocumentRequestsChangedEvent(Event):
    """For the fund. Founders receive `founder.application.updated` instead."""

    type: Literal["document_requests.changed"] = "document_requests.changed"
