from typing import Annotated

from fastapi import Depends

from dev.store import DevStore
from roamlark.core.dependencies import AppRuntime


async def get_store(runtime: AppRuntime) -> DevStore:
    return DevStore(runtime.settings)


Store = Annotated[DevStore, Depends(get_store)]
