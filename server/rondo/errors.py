from typing import ClassVar


class RondoError(Exception):
    """A refusal with a stable `code`, which the app translates.

    `fields` maps a camelCase request field to a code. `details` holds the values that the
    translated text interpolates.
    """

    status_code: ClassVar[int]

    def __init__(
        self,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        details: dict[str, str | int] | None = None,
        reason: str | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.details = details
        self.reason = reason


class UnauthenticatedError(RondoError):
    status_code = 401


class PaymentDeclinedError(RondoError):
    status_code = 402

    def __init__(self, reason: str) -> None:
        super().__init__("payment_declined", f"Payment declined: {reason}", reason=reason)


class ForbiddenError(RondoError):
    status_code = 403


class NotFoundError(RondoError):
    """Also raised for a resource of another studio or client, so its existence stays private."""

    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"{resource_name} not found")


class ConflictError(RondoError):
    status_code = 409


class PayloadTooLargeError(RondoError):
    status_code = 413


class InvalidInputError(RondoError):
    status_code = 422


class InvalidFieldError(InvalidInputError):
    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__("validation_failed", message, fields={field_name: code})


class RateLimitedError(RondoError):
    status_code = 429


class ServiceUnavailableError(RondoError):
    status_code = 503
