"""Applies an import in one transaction, with a fixed number of statements per batch."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import func, update
from sqlalchemy.dialects.postgresql import insert

from rondo.context import Context, Transaction
from rondo.errors import ConflictError
from rondo.models.base import Base
from rondo.models.client_actions import ClientAction, ClientActionKind
from rondo.models.client_records import ClientRecord
from rondo.models.entitlements import Entitlement
from rondo.models.studios import Membership, Studio
from rondo.models.users import Locale, Role, User
from rondo.schemas.client_imports import ApplyImportRequest, ImportCounts
from rondo.services.access import StudioAccess
from rondo.services.announcements import announce_user_change
from rondo.services.clients.imports.plans import PlannedClient
from rondo.services.clients.imports.previews import get_default_expiry, parse_upload, plan_import
from rondo.services.clients.imports.progress import report_progress
from rondo.services.clients.imports.uploads import get_upload
from rondo.services.clients.invitations import queue_invitation
from rondo.services.clients.records import lock_client_directory
from rondo.services.dates import get_local_date
from rondo.services.locking import lock_memberships
from rondo.services.notifications.messages import render_message

BATCH_SIZE = 500
# Validating the rows takes about this share of an import's time.
VALIDATED_PERCENT = 25

ClientsByMembershipId = dict[UUID, PlannedClient]


@dataclass(frozen=True)
class ImportSettings:
    studio: Studio
    # The coach's language, which new clients keep until they have an account.
    locale: Locale
    today: date
    default_expiry: date
    send_invitations: bool

    def get_locale(self, client: PlannedClient) -> Locale:
        return client.existing.locale if client.existing else self.locale


async def apply_import(
    context: Context, access: StudioAccess, import_id: UUID, request: ApplyImportRequest
) -> ImportCounts:
    parsed_rows = await parse_upload(context, access.studio_id, import_id, request)
    await report_progress(context, import_id, VALIDATED_PERCENT)
    async with context.begin_transaction() as transaction:
        await lock_client_directory(transaction, access.studio_id)
        upload = await get_upload(transaction, access.studio_id, import_id)
        if upload.result is not None:
            return ImportCounts.model_validate(upload.result)
        plan = await plan_import(transaction, access.studio_id, parsed_rows, request)
        if plan.errors and not request.skip_invalid_rows:
            message = f"{len(plan.errors)} rows are invalid and skipInvalidRows is false"
            raise ConflictError("import_has_invalid_rows", message)
        settings = await load_settings(transaction, access.studio_id, request)
        await lock_existing_clients(transaction, plan.clients)
        for offset in range(0, len(plan.clients), BATCH_SIZE):
            percent = VALIDATED_PERCENT + (100 - VALIDATED_PERCENT) * offset // len(plan.clients)
            await report_progress(context, import_id, percent)
            await write_batch(transaction, settings, plan.clients[offset : offset + BATCH_SIZE])
        counts = plan.count_changes()
        if not request.send_invitations:
            counts.invitation_count = 0
        upload.result = counts.model_dump()
        upload.rows = []
        announce_user_change(transaction, access.studio_id, settings.studio.owner_id)
        return counts


async def load_settings(
    transaction: Transaction, studio_id: UUID, request: ApplyImportRequest
) -> ImportSettings:
    studio = await transaction.session.get_one(Studio, studio_id)
    coach = await transaction.session.get_one(User, studio.owner_id)
    today = get_local_date(transaction.now, studio.timezone)
    default_expiry = get_default_expiry(today, request)
    return ImportSettings(studio, coach.locale, today, default_expiry, request.send_invitations)


async def lock_existing_clients(transaction: Transaction, clients: list[PlannedClient]) -> None:
    membership_ids = [
        client.existing.membership_id
        for client in clients
        if client.existing and (client.new_balances or client.new_email)
    ]
    await lock_memberships(transaction, membership_ids)


async def insert_rows(
    transaction: Transaction, model: type[Base], rows: list[dict[str, Any]]
) -> None:
    if rows:
        # With render_nulls, rows that differ in their null columns still share one statement.
        await transaction.session.execute(insert(model).execution_options(render_nulls=True), rows)


async def write_batch(
    transaction: Transaction, settings: ImportSettings, batch: list[PlannedClient]
) -> None:
    clients = {
        client.existing.membership_id if client.existing else uuid4(): client for client in batch
    }
    await insert_new_clients(transaction, settings, clients)
    await fill_missing_emails(transaction, batch)
    await insert_balances(transaction, settings, clients)
    await upsert_records(transaction, settings, clients)
    for client in batch:
        if settings.send_invitations and client.new_email:
            queue_invitation(
                transaction,
                settings.studio,
                name=client.rows[0].name,
                email=client.new_email,
                locale=settings.get_locale(client),
            )
    await transaction.session.flush()


async def insert_new_clients(
    transaction: Transaction, settings: ImportSettings, clients: ClientsByMembershipId
) -> None:
    users, memberships = [], []
    for membership_id, client in clients.items():
        if client.existing:
            continue
        user_id, row = uuid4(), client.rows[0]
        users.append(
            {
                "id": user_id,
                "name": row.name,
                "email": row.email,
                "phone": row.phone,
                "role": Role.CLIENT,
                "locale": settings.locale,
                "created_at": transaction.now,
            }
        )
        memberships.append(
            {
                "id": membership_id,
                "studio_id": settings.studio.id,
                "client_id": user_id,
                "joined_at": transaction.now,
            }
        )
    await insert_rows(transaction, User, users)
    await insert_rows(transaction, Membership, memberships)


async def fill_missing_emails(transaction: Transaction, batch: list[PlannedClient]) -> None:
    changes = [
        {"id": client.existing.user_id, "email": client.new_email}
        for client in batch
        if client.existing and client.new_email
    ]
    if changes:
        await transaction.session.execute(update(User), changes)


async def insert_balances(
    transaction: Transaction, settings: ImportSettings, clients: ClientsByMembershipId
) -> None:
    names = {locale: render_message("imported_balance", locale, {}).title for locale in Locale}
    entitlements, actions = [], []
    for membership_id, client in clients.items():
        for row in client.new_balances:
            entitlement_id, valid_until = uuid4(), row.expiry or settings.default_expiry
            shared_fields = {
                "membership_id": membership_id,
                "valid_until": valid_until,
                "created_at": transaction.now,
            }
            entitlements.append(
                {
                    **shared_fields,
                    "id": entitlement_id,
                    "name": names[settings.get_locale(client)],
                    "credits_total": row.credits,
                    "valid_from": min(settings.today, valid_until),
                }
            )
            actions.append(
                {
                    **shared_fields,
                    "actor_id": settings.studio.owner_id,
                    "kind": ClientActionKind.CREDITS_IMPORTED,
                    "entitlement_id": entitlement_id,
                    "credits_delta": row.credits,
                }
            )
    await insert_rows(transaction, Entitlement, entitlements)
    await insert_rows(transaction, ClientAction, actions)


async def upsert_records(
    transaction: Transaction, settings: ImportSettings, clients: ClientsByMembershipId
) -> None:
    statement = insert(ClientRecord)
    statement = statement.on_conflict_do_update(
        index_elements=[ClientRecord.membership_id],
        set_={
            "import_key": func.coalesce(ClientRecord.import_key, statement.excluded.import_key),
            "invited_at": func.coalesce(statement.excluded.invited_at, ClientRecord.invited_at),
        },
    )
    invited_at = transaction.now if settings.send_invitations else None
    records = [
        {
            "membership_id": membership_id,
            "import_key": client.key,
            "invited_at": invited_at if client.new_email else None,
        }
        for membership_id, client in clients.items()
    ]
    await transaction.session.execute(statement.execution_options(render_nulls=True), records)
