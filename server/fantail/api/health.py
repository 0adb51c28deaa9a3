from marshmallow import fields
from sqlalchemy import select

from fantail.api.blueprint import Blueprint
from fantail.api.schemas import ApiSchema
from fantail.database import get_session

blueprint = Blueprint("health", __name__, description="Liveness and readiness")


class HealthSchema(ApiSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the process is running, without a database call."""
    return {"status": "ok"}


@blueprint.get("/ready")
@blueprint.response(200, HealthSchema)
def get_readiness() -> dict[str, str]:
    """Report that PostgreSQL answers. Redis is not checked, since sales continue without it."""
    get_session().execute(select(1))
    return {"status": "ok"}
