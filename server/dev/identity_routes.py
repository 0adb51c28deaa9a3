"""One-step identity verification, from a page or a script."""

from flask import Blueprint, redirect, render_template_string, request, url_for
from sqlalchemy import select
from werkzeug import Response

from fantail.accounts.identity import verify_identity
from fantail.accounts.models import Player
from fantail.accounts.schemas import normalise_email
from fantail.accounts.service import find_open_player
from fantail.database import get_session
from fantail.errors import ServiceError

blueprint = Blueprint("dev_identity", __name__, url_prefix="/dev/verify")

PAGE = """\
<!doctype html>
<html lang="en-NZ">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Verify a player</title>
<link rel="icon" href="data:,">
<style>
  body { max-width: 32rem; margin: 2rem auto; padding: 0 1rem; font: 1rem system-ui;
         background: #0b0e1e; color: white; }
  form { display: flex; align-items: center; justify-content: space-between; gap: 1rem;
         margin: .75rem 0; padding: 1rem; border-radius: 1rem; background: #151d36; }
  span { overflow-wrap: anywhere; }
  button { padding: .8rem 1.2rem; border: 0; border-radius: .75rem; font: inherit;
           background: #6a4df4; color: white; }
</style>
<h1>Verify a player</h1>
{% for player in players %}
<form method="post">
  <span><b>{{ player.name }}</b><br>{{ player.email }}</span>
  <button name="email" value="{{ player.email }}">Verify</button>
</form>
{% else %}
<p>Every player is verified.</p>
{% endfor %}
"""


@blueprint.get("")
def list_unverified_players() -> str:
    statement = select(Player).filter_by(verified=False, closed_at=None).order_by(Player.id.desc())
    return render_template_string(PAGE, players=get_session().scalars(statement).all())


@blueprint.post("")
def verify_player() -> Response:
    """Take `email` as JSON or as a form field. The form returns to the page."""
    email = request.get_json().get("email") if request.is_json else request.form.get("email")
    player = find_open_player(normalise_email(str(email)))
    if player is None:
        raise ServiceError(404, "not_found", f"No player has the email {email!r}.")
    verify_identity(player.id, require_document=False)
    get_session().commit()
    if request.is_json:
        return Response(status=204)
    return redirect(url_for(".list_unverified_players"), 303)
