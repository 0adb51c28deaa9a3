import pytest

from tests.accounts.helpers import NEW_PASSWORD, get_profile, sign_in
from tests.factories import PASSWORD, create_player, get_refusal


def edit_profile(client, player, **body):
    return client.patch("/me", json=body, headers=player.headers)


def change_email(client, player, email, password=PASSWORD):
    body = {"email": email, "password": password}
    return client.put("/me/email", json=body, headers=player.headers)


def change_password(client, player, password=PASSWORD):
    body = {"password": password, "newPassword": NEW_PASSWORD}
    return client.put("/me/password", json=body, headers=player.headers)


def test_verified_player_changes_their_mobile(client, player):
    edit_profile(client, player, name="Aroha Ngata", dob="1988-03-14", mobile="027 555 0199")

    assert get_profile(client, player.token).json["mobile"] == "+64275550199"


def test_unverified_player_corrects_their_name_and_date_of_birth(client):
    player = create_player(verified=False)

    edit_profile(client, player, name="Aroha Parata", dob="1988-04-13")

    profile = get_profile(client, player.token).json
    assert (profile["name"], profile["dob"]) == ("Aroha Parata", "1988-04-13")


@pytest.mark.parametrize("change", [{"name": "Someone Else"}, {"dob": "1970-01-01"}])
@pytest.mark.parametrize("columns", [{}, {"verified": False, "identity_document_name": "1.jpg"}])
def test_name_and_date_of_birth_are_fixed_once_an_id_is_sent(client, columns, change):
    response = edit_profile(client, create_player(**columns), **change)

    assert get_refusal(response) == (409, "identity_locked")


def test_date_of_birth_cannot_be_changed_to_under_eighteen(client):
    response = edit_profile(client, create_player(verified=False), dob="2015-01-01")

    assert get_refusal(response) == (403, "under_age")


def test_player_cannot_verify_themselves(client):
    response = edit_profile(client, create_player(verified=False), verified=True)

    assert list(response.json["details"]["fields"]) == ["verified"]


def test_new_email_replaces_the_old_one_for_sign_in(client, player):
    change_email(client, player, " New@Example.com")

    assert sign_in(client, "new@example.com").status_code == 200
    assert sign_in(client, player.email).status_code == 401


def test_email_of_another_account_is_refused(client, player):
    response = change_email(client, player, create_player().email)

    assert get_refusal(response) == (409, "email_taken")


def test_email_change_needs_the_password(client, player):
    response = change_email(client, player, "new@example.com", password="wrong")

    assert get_refusal(response) == (403, "wrong_password")


def test_password_change_replaces_the_password(client, player):
    change_password(client, player)

    assert sign_in(client, player.email, PASSWORD).status_code == 401
    assert sign_in(client, player.email, NEW_PASSWORD).status_code == 200


def test_password_change_revokes_only_the_other_sessions_of_the_player(client, player):
    other_device_token = sign_in(client, player.email).json["token"]
    other_player = create_player()

    change_password(client, player)

    assert get_profile(client, other_device_token).status_code == 401
    assert get_profile(client, player.token).status_code == 200
    assert get_profile(client, other_player.token).status_code == 200


def test_wrong_current_password_keeps_the_session(client, player):
    response = change_password(client, player, password="wrong")

    assert get_refusal(response) == (403, "wrong_password")
    assert get_profile(client, player.token).status_code == 200


def test_password_guesses_share_one_limit_across_routes(client, player, settings):
    settings.password_rate_limit = "2/hour"
    change_password(client, player, password="wrong")
    change_email(client, player, "new@example.com", password="wrong")

    assert get_refusal(change_password(client, player)) == (429, "rate_limited")
