"""The real API, with the CORS headers that the browser preview needs."""

from starlette.middleware.cors import CORSMiddleware

from halba.app import create_app

app = CORSMiddleware(create_app(), allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
