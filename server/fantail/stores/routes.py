from fantail.api.blueprint import Blueprint
from fantail.api.caching import cache_publicly
from fantail.pagination import Page
from fantail.stores import service
from fantail.stores.schemas import StorePageSchema, format_store

blueprint = Blueprint("stores", __name__, description="Retail stores")


@blueprint.get("/stores")
@cache_publicly
@blueprint.response(200, StorePageSchema)
def list_stores() -> Page[dict[str, object]]:
    """List every store in one page, so that the app can search and sort them offline."""
    return Page([format_store(store) for store in service.list_active_stores()])
