"""Base classes and field types of request and response bodies."""

from datetime import date
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)

from halba.core.text import normalize_text

NO_CONTROL_CHARACTERS = r"^[^\x00-\x1f\x7f]*$"


def convert_to_camel_case(field_name: str) -> str:
    """Unlike Pydantic's `to_camel`, keep `100ml` lowercase in `pricePer100mlMinor`."""
    first_word, *other_words = field_name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class Request(BaseModel):
    model_config = ConfigDict(
        alias_generator=convert_to_camel_case, extra="forbid", allow_inf_nan=False
    )


class Response(BaseModel):
    model_config = ConfigDict(
        alias_generator=convert_to_camel_case,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_record(cls, record: object, **values: object) -> Self:
        """Build a response from `values`, taking every other field from `record`'s attributes."""
        attributes = {name: getattr(record, name) for name in cls.model_fields.keys() - values}
        return cls.model_validate(attributes | values)


def _normalize_string(value: object) -> object:
    return normalize_text(value) if isinstance(value, str) else value


# Validators run from the last annotation to the first, so the limits apply to normalised text.
Normalized = BeforeValidator(_normalize_string)
Text = Annotated[str, StringConstraints(pattern=NO_CONTROL_CHARACTERS)]
Name = Annotated[Text, Field(min_length=1, max_length=60), Normalized]
OptionalName = Annotated[Text, Field(max_length=60), Normalized]
Reason = Annotated[Text, Field(min_length=3, max_length=200), Normalized]
SearchText = Annotated[Text, Field(max_length=100), Normalized]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
BoundedDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
