from typing import Any

from fantail.api.blueprint import Blueprint
from fantail.location.schemas import LocationCheckSchema, LocationSchema
from fantail.location.service import LocationFix, find_location_refusal

blueprint = Blueprint("location", __name__, description="The location gate")


@blueprint.post("/location/check")
@blueprint.arguments(LocationSchema)
@blueprint.response(200, LocationCheckSchema)
def check_location(fix: LocationFix) -> dict[str, Any]:
    """Tell the gate screen whether a fix allows spending. Each spend is checked again."""
    refusal = find_location_refusal(fix)
    return {"allowed": refusal is None, "reason": refusal}
