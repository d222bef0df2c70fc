"""Prints the API's OpenAPI document."""

import json

from halba.app import create_app

print(json.dumps(create_app().openapi(), indent=2, ensure_ascii=False))
