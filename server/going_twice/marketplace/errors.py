from going_twice.errors import ApiError


class InvalidStateError(ApiError):
    status_code = 400
    code = "invalid_state"
    message = "That eBay sign-in has expired. Please try again."


class AuthorizationRefusedError(ApiError):
    status_code = 400
    code = "authorization_refused"
    message = "eBay didn’t approve the connection. Please try again."


class NotLinkedError(ApiError):
    status_code = 404
    code = "not_linked"
    message = "Connect your eBay account first."


class SyncCooldownError(ApiError):
    status_code = 409
    code = "sync_cooldown"
    message = "You refreshed a moment ago. Try again in a few seconds."


class InvalidSignatureError(ApiError):
    status_code = 412
    code = "invalid_signature"
    message = "The X-EBAY-SIGNATURE header does not match the request body."


class MarketplaceUnavailableError(ApiError):
    status_code = 502
    code = "marketplace_unavailable"
    message = "eBay isn’t responding right now. Please try again in a moment."
