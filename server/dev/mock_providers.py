"""An HTTP mock of the payment processor and the provisioner, with records of its own.

It honours idempotency keys and nothing else: it charges a token twice and refunds a charge twice
if asked to under different keys, so that its records expose such faults.
"""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from fastapi import FastAPI, HTTPException

from dev.fakes.esim import build_issued_profile
from dev.fakes.esim_catalogue import build_sample_catalogue

Record = dict[str, Any]

CANCELLABLE_STATUSES = ("pending", "requires_action", "issued")


class MockProviders:
    def __init__(self, choose_status: Callable[[str], str]) -> None:
        """`choose_status(collection)` gives the status of a new or pending record."""
        self._choose_status = choose_status
        self.records: dict[str, dict[UUID, Record]] = {"charges": {}, "refunds": {}, "profiles": {}}
        self.app = FastAPI()
        self.app.get("/catalogue")(build_sample_catalogue)
        self.app.get("/{collection}/{key}")(self.read_record)
        self.app.put("/{collection}/{key}")(self.create_record)
        self.app.delete("/{collection}/{key}")(self.cancel_record)

    async def create_record(self, collection: str, key: UUID, body: Record) -> Record:
        if key not in self.records[collection]:
            if collection == "profiles":
                body |= build_issued_profile(key).model_dump(by_alias=True)
            self.records[collection][key] = body | {"status": self._choose_status(collection)}
        return self.records[collection][key]

    async def read_record(self, collection: str, key: UUID) -> Record:
        record = self.records[collection].get(key)
        if record is None:
            raise HTTPException(404)
        if record["status"] == "pending":
            record["status"] = self._choose_status(collection)
        return record

    async def cancel_record(self, collection: str, key: UUID) -> Record:
        record = self.records[collection].setdefault(key, {"status": "cancelled"})
        if record["status"] in CANCELLABLE_STATUSES:
            record["status"] = "cancelled"
        return record
