"""Log configuration that keeps secrets and users' data out of the log."""

import logging
import re

from going_twice.database import TRANSIENT_DATABASE_ERRORS

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"

# Each pattern matches text that libraries put in access lines and exception messages.
SENSITIVE_TEXT_PATTERNS = (
    # A query string: eBay's callback carries an authorization code.
    re.compile(r"(?<=\?)[^\s\"']+"),
    # The device token in an APNs URL.
    re.compile(r"(?<=/3/device/)[^\s\"']+"),
    # The credentials of an Authorization header.
    re.compile(r"(?<=Bearer )[^\s\"']+"),
    # The local part of an email address, which an SMTP reply can quote.
    re.compile(r"[\w.+-]{1,64}(?=@\w)"),
    # The column values that PostgreSQL quotes when a constraint fails.
    re.compile(r"(?<=DETAIL:  ).+"),
)

LIBRARY_LOG_LEVELS = {
    # It logs each run at INFO, and at WARNING each poll that a running job made unnecessary.
    "apscheduler": logging.ERROR,
    # It logs each request's URL at INFO.
    "httpx": logging.WARNING,
}


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for pattern in SENSITIVE_TEXT_PATTERNS:
            text = pattern.sub("[redacted]", text)
        return text


def omit_database_outage_traceback(record: logging.LogRecord) -> bool:
    """A log filter. During an outage the worker's polls would log hundreds of lines a second."""
    error = record.exc_info[1] if record.exc_info else None
    if isinstance(error, TRANSIENT_DATABASE_ERRORS):
        record.exc_info, record.exc_text = None, str(error)
    return True


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(omit_database_outage_traceback)
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=level, handlers=[handler])
    for logger_name, library_level in LIBRARY_LOG_LEVELS.items():
        logging.getLogger(logger_name).setLevel(library_level)
