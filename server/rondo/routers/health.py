from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from rondo.routers.dependencies import ContextDep

router = APIRouter(include_in_schema=False)


@router.get("/health")
async def get_health() -> dict[str, str]:
    """Liveness: the process answers."""
    return {"status": "ok"}


@router.get("/ready")
async def get_readiness(context: ContextDep) -> dict[str, str]:
    """503 without PostgreSQL. Without Redis, browsing and booking still work, so it is 200."""
    async with context.autocommit_engine.connect() as connection:
        await connection.execute(select(1))
    try:
        await context.redis.ping()
    except RedisError:
        return {"status": "degraded", "database": "ok", "redis": "unavailable"}
    return {"status": "ok", "database": "ok", "redis": "ok"}
