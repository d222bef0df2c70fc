from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from starlette.datastructures import UploadFile

from halba.age_verifications import decisions, documents, images, listing, requests, service
from halba.age_verifications.current import build_verification_response
from halba.age_verifications.schemas import (
    AgeApproval,
    AgeRevocation,
    AgeVerificationCreate,
    AgeVerificationResponse,
    CustomerAgeVerification,
    StaffAgeVerification,
    VerificationFilter,
)
from halba.auth.dependencies import CurrentUser
from halba.core.errors import FieldError
from halba.core.http.dependencies import AppSettings, Database, Paging
from halba.core.pagination import Page
from halba.core.schemas import SearchText
from halba.models.age_verification import AgeVerification
from halba.models.membership import Role
from halba.venues.access import Staff, get_venue_record, require_record_staff
from halba.venues.dependencies import VenueStaff

MULTIPART_OVERHEAD_BYTES = 64 * 1024
BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": BINARY_SCHEMA}}

router = APIRouter(tags=["age_verifications"])


async def _require_verification_staff(
    db: Database, user: CurrentUser, verification_id: UUID
) -> Staff:
    return await require_record_staff(db, user, AgeVerification, verification_id, Role.OPERATOR)


VerificationStaff = Annotated[Staff, Depends(_require_verification_staff)]


@router.get("/me/age-verifications")
async def list_own_age_verifications(
    db: Database, user: CurrentUser, page: Paging
) -> Page[CustomerAgeVerification]:
    return await listing.list_own_verifications(db, user, page)


@router.get("/venues/{venue_id}/age-verifications")
async def list_age_verifications(
    db: Database,
    staff: VenueStaff,
    page: Paging,
    status: VerificationFilter | None = None,
    query: SearchText = "",
) -> Page[StaffAgeVerification]:
    return await listing.list_venue_verifications(db, staff, page, status=status, query=query)


@router.post("/venues/{venue_id}/age-verifications", status_code=201)
async def create_age_verification(
    db: Database,
    settings: AppSettings,
    user: CurrentUser,
    venue_id: UUID,
    body: AgeVerificationCreate | None = None,
) -> AgeVerificationResponse:
    """While a request is pending, repeating this call returns it."""
    return await service.create_verification(
        db, settings, user, venue_id, body or AgeVerificationCreate()
    )


@router.get("/age-verifications/{verification_id}")
async def get_age_verification(
    db: Database, staff: VerificationStaff, verification_id: UUID
) -> StaffAgeVerification:
    return await listing.get_venue_verification(db, staff, verification_id)


@router.post("/age-verifications/{verification_id}/approve")
async def approve_age_verification(
    db: Database,
    settings: AppSettings,
    staff: VerificationStaff,
    verification_id: UUID,
    body: AgeApproval,
) -> StaffAgeVerification:
    await decisions.approve_verification(db, settings, staff, verification_id, body)
    return await listing.get_venue_verification(db, staff, verification_id)


@router.post("/age-verifications/{verification_id}/revoke")
async def revoke_age_verification(
    db: Database,
    settings: AppSettings,
    staff: VerificationStaff,
    verification_id: UUID,
    body: AgeRevocation,
) -> StaffAgeVerification:
    """Revokes a valid verification, or rejects a pending one."""
    await decisions.revoke_verification(db, settings, staff, verification_id, body.reason)
    return await listing.get_venue_verification(db, staff, verification_id)


@router.get(
    "/age-verifications/{verification_id}/document",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {"schema": BINARY_SCHEMA}}}},
)
async def get_age_document(
    db: Database, settings: AppSettings, staff: VerificationStaff, verification_id: UUID
) -> Response:
    verification = await get_venue_record(db, staff, AgeVerification, verification_id)
    return Response(await documents.read_document(settings, verification), media_type="image/jpeg")


# FastAPI would store an `UploadFile` parameter before it authenticates the caller, so the route
# reads the form itself.
@router.put(
    "/age-verifications/{verification_id}/document",
    max_body_size=images.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}},
        }
    },
)
async def upload_age_document(
    db: Database, settings: AppSettings, user: CurrentUser, request: Request, verification_id: UUID
) -> AgeVerificationResponse:
    """Takes a JPEG, PNG or WebP of up to 10 MB, 16 megapixels and 10,000 pixels a side."""
    await requests.authorise_upload(db, user, verification_id)
    async with request.form(max_files=1, max_fields=1) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise FieldError("file", images.NOT_AN_IMAGE)
        verification = await requests.attach_document(
            db, settings, user, verification_id, upload.file
        )
    return build_verification_response(AgeVerificationResponse, verification)
