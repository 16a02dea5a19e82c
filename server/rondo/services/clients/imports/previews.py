import asyncio
from datetime import date, timedelta
from itertools import islice
from uuid import UUID

from sqlalchemy import exists, select

from rondo.context import Context, Transaction
from rondo.models.client_actions import ClientAction, ClientActionKind
from rondo.models.client_records import ClientRecord
from rondo.models.entitlements import Entitlement
from rondo.models.studios import Membership
from rondo.models.users import User
from rondo.schemas.client_imports import (
    ImportOptionsRequest,
    ImportPreviewResponse,
    PreviewRowResponse,
)
from rondo.services.access import StudioAccess
from rondo.services.clients.imports.plans import ExistingClient, ImportPlan, build_plan
from rondo.services.clients.imports.rows import ImportRow, InvalidRow, parse_rows
from rondo.services.clients.imports.tables import TableRow
from rondo.services.clients.imports.uploads import get_upload
from rondo.services.dates import get_local_date

PREVIEW_ROW_COUNT = 20
PREVIEW_ERROR_COUNT = 200

ParsedRows = tuple[list[ImportRow], list[InvalidRow]]


async def parse_upload(
    context: Context, studio_id: UUID, import_id: UUID, options: ImportOptionsRequest
) -> ParsedRows:
    async with context.begin_transaction() as transaction:
        upload = await get_upload(transaction, studio_id, import_id, with_rows=True)
    return await asyncio.to_thread(parse_rows, [TableRow(*row) for row in upload.rows], options)


async def plan_import(
    transaction: Transaction, studio_id: UUID, rows: ParsedRows, options: ImportOptionsRequest
) -> ImportPlan:
    result = await transaction.session.execute(
        select(
            Membership.id.label("membership_id"),
            User.id.label("user_id"),
            User.name,
            User.email,
            User.phone,
            User.locale,
            (User.password_hash.is_not(None) & User.email_verified_at.is_(None)).label(
                "is_unverified_account"
            ),
            ClientRecord.import_key,
            exists()
            .where(
                ClientAction.membership_id == Membership.id,
                ClientAction.kind == ClientActionKind.CREDITS_IMPORTED,
            )
            .label("has_imported_balance"),
            exists()
            .where(
                Entitlement.membership_id == Membership.id, Entitlement.subscription_id.is_(None)
            )
            .label("has_balance"),
        )
        .join_from(Membership, User, User.id == Membership.client_id)
        .outerjoin(ClientRecord, ClientRecord.membership_id == Membership.id)
        .where(Membership.studio_id == studio_id, Membership.ended_at.is_(None))
    )
    existing_clients = [ExistingClient(**row._asdict()) for row in result]
    return await asyncio.to_thread(
        build_plan, *rows, existing_clients, add_to_existing_credits=options.add_to_existing_credits
    )


def get_default_expiry(today: date, options: ImportOptionsRequest) -> date:
    return today + timedelta(days=options.default_validity_days)


async def preview_import(
    context: Context, studio: StudioAccess, import_id: UUID, options: ImportOptionsRequest
) -> ImportPreviewResponse:
    parsed_rows = await parse_upload(context, studio.studio_id, import_id, options)
    async with context.begin_transaction() as transaction:
        plan = await plan_import(transaction, studio.studio_id, parsed_rows, options)
    today = get_local_date(transaction.now, studio.timezone)
    default_expiry = get_default_expiry(today, options)
    expiries = [row.expiry for client in plan.clients for row in client.new_balances]
    preview_rows = (
        PreviewRowResponse(
            row_number=row.number,
            name=row.name,
            email=row.email,
            phone=row.phone,
            credits=row.credits,
            valid_until=None if row.credits == 0 else row.expiry or default_expiry,
            is_new_client=client.existing is None,
            is_balance_added=row.credits != 0 and client.receives_balances,
        )
        for client in plan.clients
        for row in client.rows
    )
    return ImportPreviewResponse(
        **plan.count_changes().model_dump(),
        expired_balance_count=sum(expiry is not None and expiry < today for expiry in expiries),
        default_validity_count=expiries.count(None),
        default_validity_days=options.default_validity_days,
        credit_holder_count=sum(client.is_credit_holder for client in plan.clients),
        rows=list(islice(preview_rows, PREVIEW_ROW_COUNT)),
        errors=plan.errors[:PREVIEW_ERROR_COUNT],
    )
