from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.wallet import service
from fantail.wallet.models import Wallet
from fantail.wallet.schemas import WalletSchema

blueprint = Blueprint("wallet", __name__, description="The balance and its transactions")


@blueprint.get("/wallet")
@require_player
@blueprint.response(200, WalletSchema)
def get_wallet(player_id: int) -> Wallet:
    """Get the balance."""
    return service.get_wallet(player_id)
