"""Drives direct debit through the API, and writes the files that a bank would send back."""

import os
from datetime import UTC, datetime
from pathlib import Path

import pytest
from lxml import etree

CREDITOR = {
    "name": "Studio Alma SARL",
    "identifier": "FR72ZZZ123456",
    "iban": "FR1420041010050500013M02606",
    "street": "12 rue des Écoles",
    "postalCode": "75005",
    "city": "Paris",
    "country": "FR",
}
MANDATE = {
    "kind": "sepa",
    "holderName": "Camille Roux",
    "iban": "DE89370400440532013000",
    "mandateAccepted": True,
}
SWISS_ACCOUNT = {
    "iban": "CH9300762011623852957",
    "bic": "UBSWCHZH80A",
    "street": "Bahnhofstraße 1",
    "postalCode": "8001",
    "city": "Zürich",
    "country": "CH",
}
# Five business days after Wednesday 13 January, the collection date of a batch of TEST_NOW.
SETTLEMENT_TIME = datetime(2027, 1, 19, 23, tzinfo=UTC)

requires_conformance_files = pytest.mark.skipif(
    "SEPA_CONFORMANCE_DIR" not in os.environ, reason="SEPA_CONFORMANCE_DIR is not set"
)


def read_conformance_file(name):
    return (Path(os.environ["SEPA_CONFORMANCE_DIR"]) / name).read_bytes()


def find_texts(document, path):
    """The texts at `path`, at any depth and in any namespace."""
    steps = "/".join(f"{{*}}{tag}" for tag in path.split("/"))
    return [element.text for element in document.iterfind(f".//{steps}")]


class SepaDriver:
    def __init__(self, api, factory, coach):
        self.api = api
        self.factory = factory
        self.coach = coach

    async def send_request(self, method, path, actor=None, **options):
        headers = (actor or self.coach).headers | options.pop("headers", {})
        return await self.api.request(method, path, headers=headers, **options)

    async def fetch_json(self, method, path, actor=None, **options):
        response = await self.send_request(method, path, actor, **options)
        assert response.is_success, response.text
        return response.json()

    async def save_creditor(self, **overrides):
        return await self.send_request("PUT", "/sepa/creditor", json=CREDITOR | overrides)

    async def post_mandate(self, client, **overrides):
        return await self.send_request("POST", "/billing/methods", client, json=MANDATE | overrides)

    async def create_mandate(self, client, **overrides):
        response = await self.post_mandate(client, **overrides)
        assert response.is_success, response.text
        return response.json()

    async def buy_pack(self, client, method=None, **product_overrides):
        method = method or await self.create_mandate(client)
        product = await self.factory.create_product(self.coach.studio, **product_overrides)
        body = {
            "productId": str(product.id),
            "methodId": method["id"],
            "amountCents": product.price_cents,
        }
        return await self.fetch_json("POST", "/billing/charges", client, json=body)

    async def subscribe(self, client):
        method = await self.create_mandate(client)
        product = await self.factory.create_subscription_product(self.coach.studio)
        body = {"productId": str(product.id), "methodId": method["id"]}
        return await self.fetch_json("POST", "/billing/subscriptions", client, json=body)

    async def get_purchase_status(self, purchase):
        return (await self.fetch_json("GET", f"/purchases/{purchase['id']}"))["status"]

    async def get_ready_debits(self):
        return await self.fetch_json("GET", "/sepa/ready-debits")

    async def create_batch(self):
        return await self.fetch_json("POST", "/sepa/batches")

    async def change_batch(self, batch, action):
        return await self.send_request("POST", f"/sepa/batches/{batch['id']}/{action}")

    async def send_batch(self):
        batch = await self.create_batch()
        return await self.fetch_json("POST", f"/sepa/batches/{batch['id']}/mark-sent")

    async def list_debits(self, batch):
        return (await self.fetch_json("GET", f"/sepa/debits?batchId={batch['id']}"))["items"]

    async def request_file(self, batch):
        return await self.send_request("GET", f"/sepa/batches/{batch['id']}/file")

    async def download_document(self, batch):
        return etree.fromstring((await self.request_file(batch)).content)

    async def post_return(self, debit, code):
        body = {"returns": [{"debitId": debit["id"], "code": code}]}
        return await self.send_request("POST", "/sepa/returns", json=body)

    async def upload_file(self, content):
        files = {"file": ("statement.xml", content)}
        return await self.send_request("POST", "/sepa/returns/preview", files=files)

    async def preview_file(self, content):
        response = await self.upload_file(content)
        assert response.is_success, response.text
        return response.json()

    async def import_file(self, content):
        """Previews, then applies, as the app does."""
        preview = await self.preview_file(content)
        for match in preview["matches"]:
            await self.post_return(match["debit"], match["reason"]["code"])
        for batch in preview["rejectedBatches"]:
            await self.change_batch({"id": batch["batchId"]}, "reject")


def build_return(reference=None, mandate=None, code="AM04", text=""):
    return f"""<TxDtls>
      <Refs>
        <EndToEndId>{reference or "NOTPROVIDED"}</EndToEndId><MndtId>{mandate or ""}</MndtId>
      </Refs>
      <RmtInf><Ustrd>{text}</Ustrd></RmtInf>
      <RtrInf><Rsn><Cd>{code}</Cd></Rsn></RtrInf>
    </TxDtls>"""


def build_statement(*returns, amount="75.00", booked_on="2027-01-15", status="BOOK"):
    return f"""<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.02">
      <BkToCstmrStmt><Stmt><Ntry>
        <Amt Ccy="EUR">{amount}</Amt><CdtDbtInd>DBIT</CdtDbtInd><Sts>{status}</Sts>
        <BookgDt><Dt>{booked_on}</Dt></BookgDt>
        <NtryDtls>{"".join(returns)}</NtryDtls>
      </Ntry></Stmt></BkToCstmrStmt>
    </Document>""".encode()


def build_file_rejection(batch, code):
    return f"""<Document xmlns="urn:iso:std:iso:20022:tech:xsd:pain.002.001.10">
      <CstmrPmtStsRpt><OrgnlGrpInfAndSts>
        <OrgnlMsgId>{batch["reference"]}</OrgnlMsgId><GrpSts>RJCT</GrpSts>
        <StsRsnInf><Rsn><Cd>{code}</Cd></Rsn></StsRsnInf>
      </OrgnlGrpInfAndSts></CstmrPmtStsRpt>
    </Document>""".encode()
