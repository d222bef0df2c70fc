"""Text for users, in each supported language."""

from dataclasses import dataclass
from enum import StrEnum


class Language(StrEnum):
    ENGLISH = "en"
    ROMANIAN = "ro"


@dataclass(frozen=True)
class Message:
    en: str
    ro: str

    def format(self, **values: object) -> "Message":
        return Message(en=self.en.format(**values), ro=self.ro.format(**values))

    def translate(self, language: Language) -> str:
        return self.ro if language == Language.ROMANIAN else self.en
