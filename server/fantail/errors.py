"""The one error type that services raise, for routes and commands alike."""

from typing import Any


class ServiceError(Exception):
    """A refusal. `message` is technical English; the app maps `code` to the player's words."""

    def __init__(
        self, status: int, code: str, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.details = details or {}


class NotFoundError(ServiceError):
    """Also raised for another player's resource, so that ids reveal nothing."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(404, "not_found", f"No {resource_name} has id {resource_id}.")


class InvalidFieldsError(ServiceError):
    """`field_messages` is keyed by dotted path in the request, such as `lines.0.numbers`."""

    def __init__(self, field_messages: dict[str, list[str]]) -> None:
        summary = " ".join(f"{path}: {' '.join(texts)}" for path, texts in field_messages.items())
        super().__init__(422, "validation_failed", summary, {"fields": field_messages})
