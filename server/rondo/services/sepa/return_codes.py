from rondo.schemas.sepa_returns import ReturnAction, ReturnReason

# In the order in which the app offers them.
RETURN_ACTIONS = {
    "AM04": ReturnAction.RETRY,  # Insufficient funds
    "MS03": ReturnAction.RETRY,  # Not specified
    "MD06": ReturnAction.CONTACT_CLIENT,  # Refund requested by the debtor
    "MS02": ReturnAction.CONTACT_CLIENT,  # Refused by the debtor
    "AC04": ReturnAction.DISABLE_MANDATE,  # Account closed
    "AC01": ReturnAction.DISABLE_MANDATE,  # Incorrect IBAN
    "AC06": ReturnAction.DISABLE_MANDATE,  # Account blocked
    "AG01": ReturnAction.DISABLE_MANDATE,  # Direct debit forbidden on the account
    "MD01": ReturnAction.DISABLE_MANDATE,  # No valid mandate
    "MD07": ReturnAction.DISABLE_MANDATE,  # Debtor deceased
    "SL01": ReturnAction.CONTACT_CLIENT,  # Blocked by a service of the debtor's bank
    "AM05": ReturnAction.CONTACT_CLIENT,  # Duplicate collection
}
# With one of these, a bank refuses a file that it already has. The first upload stands.
DUPLICATE_FILE_CODES = {"AM05", "DU01", "DU02", "DUPL"}


def is_debtor_reason(code: str | None) -> bool:
    return code in RETURN_ACTIONS and code not in DUPLICATE_FILE_CODES


def get_return_reason(code: str | None) -> ReturnReason:
    action = RETURN_ACTIONS.get(code or "", ReturnAction.CONTACT_CLIENT)
    return ReturnReason(code=code, action=action)


def list_return_reasons() -> list[ReturnReason]:
    return [get_return_reason(code) for code in [*RETURN_ACTIONS, None]]
