"""Decides what an import would change. The preview and the import itself use the same plan."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from rondo.models.users import Locale
from rondo.schemas.client_imports import ImportCounts, RowErrorCode, RowErrorResponse
from rondo.services.clients.imports.rows import (
    ImportRow,
    InvalidRow,
    build_client_key,
    fold_name,
    get_phone_suffix,
)


@dataclass(frozen=True, slots=True)
class ExistingClient:
    membership_id: UUID
    user_id: UUID
    name: str
    email: str | None
    phone: str
    locale: Locale
    is_unverified_account: bool
    import_key: str | None
    has_imported_balance: bool
    # True once the client has had a pack or any other balance outside a subscription.
    has_balance: bool


@dataclass(frozen=True, slots=True)
class PlannedClient:
    key: str
    # One row per balance. The first one holds the contact details.
    rows: list[ImportRow]
    existing: ExistingClient | None
    add_to_existing_credits: bool

    @property
    def balances(self) -> list[ImportRow]:
        return [row for row in self.rows if row.credits != 0]

    @property
    def receives_balances(self) -> bool:
        """Credits are imported once per client, even if the file's figures have changed since."""
        if self.existing is not None and self.existing.has_imported_balance:
            return False
        return self.add_to_existing_credits or not self.is_credit_holder

    @property
    def is_credit_holder(self) -> bool:
        """True when both the file and Rondo have credits, and no import relates the two."""
        if self.existing is None or not self.balances:
            return False
        return self.existing.has_balance and not self.existing.has_imported_balance

    @property
    def new_balances(self) -> list[ImportRow]:
        return self.balances if self.receives_balances else []

    @property
    def new_email(self) -> str | None:
        """The address to store and invite: of a new client, or of an added one without any."""
        needs_email = self.existing is None or self.existing.email is None
        return self.rows[0].email if needs_email else None


@dataclass(frozen=True)
class ImportPlan:
    clients: list[PlannedClient]
    errors: list[RowErrorResponse]

    def count_changes(self) -> ImportCounts:
        new_client_count = sum(client.existing is None for client in self.clients)
        new_balances = [row for client in self.clients for row in client.new_balances]
        file_balance_count = sum(len(client.balances) for client in self.clients)
        return ImportCounts(
            new_client_count=new_client_count,
            existing_client_count=len(self.clients) - new_client_count,
            balance_count=len(new_balances),
            credit_count=sum(row.credits or 0 for row in new_balances),
            skipped_balance_count=file_balance_count - len(new_balances),
            invalid_row_count=len(self.errors),
            invitation_count=sum(client.new_email is not None for client in self.clients),
        )


class ClientIndex:
    def __init__(self, clients: list[ExistingClient]) -> None:
        self._by_key = {client.import_key: client for client in clients if client.import_key}
        # Anyone can sign up with any name and address, so these identify no unverified account.
        trusted_clients = [client for client in clients if not client.is_unverified_account]
        self._by_key |= {client.email: client for client in trusted_clients if client.email}
        self._by_name: dict[str, list[ExistingClient]] = defaultdict(list)
        for client in trusted_clients:
            self._by_name[fold_name(client.name)].append(client)

    def find_by_key(self, key: str) -> ExistingClient | None:
        return self._by_key.get(key)

    def find_by_name(self, row: ImportRow) -> list[ExistingClient]:
        """Returns the namesakes whose e-mail address and phone do not contradict `row`."""
        phone_suffix = get_phone_suffix(row.phone)
        return [
            client
            for client in self._by_name.get(fold_name(row.name), [])
            if not (client.email and row.email)
            and not (client.phone and row.phone and get_phone_suffix(client.phone) != phone_suffix)
        ]


def build_error(row: ImportRow, code: RowErrorCode, other_number: int | None) -> RowErrorResponse:
    return RowErrorResponse(
        row_number=row.number,
        name=row.name,
        code=code,
        value=row.email or "",
        other_row_number=other_number,
    )


def group_rows(
    rows: list[ImportRow], invalid_rows: list[InvalidRow]
) -> tuple[dict[str, list[ImportRow]], list[RowErrorResponse]]:
    """Groups the rows by client, and rejects those that conflict with another row."""
    invalid_numbers = {row.client_key: row.error.row_number for row in invalid_rows}
    groups: dict[str, list[ImportRow]] = {}
    balance_numbers: dict[tuple[object, ...], int] = {}
    errors: list[RowErrorResponse] = []
    for row in rows:
        key = build_client_key(row.name, row.email, row.phone)
        first_row = groups[key][0] if key in groups else row
        balance = (key, row.credits, row.expiry)
        if key in invalid_numbers:
            # Importing only some of a client's balances would block the others for good.
            errors.append(build_error(row, RowErrorCode.OTHER_ROW_INVALID, invalid_numbers[key]))
        elif fold_name(first_row.name) != fold_name(row.name):
            errors.append(build_error(row, RowErrorCode.EMAIL_SHARED, first_row.number))
        elif balance in balance_numbers:
            errors.append(build_error(row, RowErrorCode.DUPLICATE_ROW, balance_numbers[balance]))
        else:
            balance_numbers[balance] = row.number
            groups.setdefault(key, []).append(row)
    return groups, errors


def build_plan(
    rows: list[ImportRow],
    invalid_rows: list[InvalidRow],
    existing_clients: list[ExistingClient],
    *,
    add_to_existing_credits: bool = False,
) -> ImportPlan:
    groups, errors = group_rows(rows, invalid_rows)
    errors += [row.error for row in invalid_rows]
    index = ClientIndex(existing_clients)
    keyed_clients = {client for key in groups if (client := index.find_by_key(key))}
    matched_clients: set[ExistingClient] = set()
    clients: list[PlannedClient] = []
    for key, client_rows in groups.items():
        if keyed_client := index.find_by_key(key):
            candidates = [keyed_client]
        else:
            namesakes = index.find_by_name(client_rows[0])
            candidates = [client for client in namesakes if client not in keyed_clients]
        existing = candidates[0] if candidates else None
        if len(candidates) > 1 or existing in matched_clients:
            errors += [build_error(row, RowErrorCode.CLIENT_AMBIGUOUS, None) for row in client_rows]
            continue
        if existing is not None:
            matched_clients.add(existing)
        clients.append(PlannedClient(key, client_rows, existing, add_to_existing_credits))
    return ImportPlan(clients, sorted(errors, key=lambda error: error.row_number))
