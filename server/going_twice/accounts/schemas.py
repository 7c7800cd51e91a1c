import re
import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from going_twice.schemas import RequestModel, ResponseModel

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
RESET_CODE_LENGTH = 6


def normalize_email(email: str) -> str:
    trimmed_email = email.strip()
    if len(trimmed_email) > MAX_EMAIL_LENGTH:
        raise ValueError(f"Use an email address of at most {MAX_EMAIL_LENGTH} characters.")
    try:
        address = validate_email(trimmed_email, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise ValueError("Enter a valid email address.") from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


def validate_new_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"Use at least {MIN_PASSWORD_LENGTH} characters.")
    if len(password) > MAX_PASSWORD_LENGTH:
        raise ValueError(f"Use at most {MAX_PASSWORD_LENGTH} characters.")
    return password


def normalize_reset_code(code: str) -> str:
    digits = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", code))
    if len(digits) != RESET_CODE_LENGTH or not digits.isdecimal():
        raise ValueError(f"Enter the {RESET_CODE_LENGTH}-digit code from the email.")
    # A phone's number pad can type the digits of the user's own script.
    return "".join(str(int(digit)) for digit in digits)


Email = Annotated[
    str, AfterValidator(normalize_email), Field(json_schema_extra={"format": "email"})
]
NewPassword = Annotated[
    str,
    AfterValidator(validate_new_password),
    Field(json_schema_extra={"minLength": MIN_PASSWORD_LENGTH, "maxLength": MAX_PASSWORD_LENGTH}),
]
ResetCode = Annotated[str, AfterValidator(normalize_reset_code), Field(examples=["123456"])]


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword


class SignInRequest(RequestModel):
    email: Email
    password: str = Field(max_length=MAX_PASSWORD_LENGTH)


class ForgotPasswordRequest(RequestModel):
    email: Email


class VerifyResetCodeRequest(RequestModel):
    email: Email
    code: ResetCode


class ResetPasswordRequest(VerifyResetCodeRequest):
    password: NewPassword


class TokenResponse(ResponseModel):
    token: str
