import pytest

from fantail.accounts.sessions import revoke_player_sessions
from fantail.notifications.devices import MAX_DEVICE_COUNT
from fantail.notifications.models import PushDevice
from fantail.notifications.service import INBOX_RETENTION
from tests.concurrency import TIMEOUT_SECONDS, wait_until_blocking
from tests.factories import count_rows, create_player
from tests.notifications.factories import create_device, create_notification, list_notifications


def get_unread_count(client, player):
    return client.get("/me", headers=player.headers).json["unreadNotificationCount"]


def put_device(client, player, token):
    body = {"token": token, "platform": "android"}
    return client.put("/push-device", json=body, headers=player.headers)


def test_inbox_lists_only_the_players_messages_newest_first(client, player):
    create_notification(player, "First")
    create_notification(create_player(), "Another player's")
    create_notification(player, "Second")

    response = client.get("/notifications", headers=player.headers)

    assert [item["title"] for item in response.json["items"]] == ["Second", "First"]


def test_reading_a_message_lowers_the_unread_count(client, player):
    create_notification(player)
    notification = create_notification(player)

    client.post(f"/notifications/{notification.id}/read", headers=player.headers)

    assert get_unread_count(client, player) == 1


def test_another_players_message_cannot_be_marked_read(client, player):
    notification = create_notification(create_player())

    response = client.post(f"/notifications/{notification.id}/read", headers=player.headers)

    assert response.status_code == 404


def test_marking_all_read_leaves_later_messages_unread(client, player):
    create_notification(player)
    through_id = str(create_notification(player).id)
    create_notification(player)

    client.post("/notifications/read", json={"throughId": through_id}, headers=player.headers)

    assert get_unread_count(client, player) == 1


def test_messages_past_the_retention_period_are_deleted(player, scheduler, clock):
    create_notification(player, "Old")
    clock.time += INBOX_RETENTION
    create_notification(player, "Recent")
    clock.advance(seconds=1)

    scheduler.run_tick()

    assert [n.title for n in list_notifications(player)] == ["Recent"]


def test_new_player_has_reminders_off(client, player):
    response = client.get("/notification-preferences", headers=player.headers)

    assert response.json == {"jackpotReminder": False, "leadHours": 6}


def test_preferences_are_saved(client, player):
    body = {"jackpotReminder": True, "leadHours": 24}

    client.put("/notification-preferences", json=body, headers=player.headers)

    assert client.get("/notification-preferences", headers=player.headers).json == body


def test_lead_time_outside_the_choices_is_refused(client, player):
    body = {"jackpotReminder": True, "leadHours": 3}

    response = client.put("/notification-preferences", json=body, headers=player.headers)

    assert list(response.json["details"]["fields"]) == ["leadHours"]


def test_new_token_replaces_the_sessions_old_one(client, player):
    put_device(client, player, "old")
    put_device(client, player, "new")

    assert (count_rows(PushDevice), count_rows(PushDevice, token="new")) == (1, 1)


def test_token_moves_to_the_next_player_on_the_device(client, player):
    next_player = create_player()

    put_device(client, player, "shared")
    put_device(client, next_player, "shared")

    assert [count_rows(PushDevice, player_id=p.id) for p in (player, next_player)] == [0, 1]


def test_signing_out_removes_only_that_devices_token(client, player):
    put_device(client, player, "phone")
    create_device(player, "tablet")

    client.post("/auth/logout", headers=player.headers)

    assert (count_rows(PushDevice), count_rows(PushDevice, token="tablet")) == (1, 1)


def test_oldest_device_is_dropped_at_the_limit(player, clock):
    for index in range(MAX_DEVICE_COUNT + 1):
        create_device(player, f"device-{index}")
        clock.advance(seconds=1)

    assert count_rows(PushDevice) == MAX_DEVICE_COUNT
    assert count_rows(PushDevice, token="device-0") == 0


@pytest.mark.parametrize("token", ["", "two words", "token\n", "a" * 1025])
def test_malformed_token_is_refused(client, player, token):
    assert put_device(client, player, token).status_code == 422


def test_device_registration_that_races_a_sign_out_is_refused(client, session, player, executor):
    revoke_player_sessions(player.id)
    registration = executor.submit(put_device, client, player, "token")
    wait_until_blocking(session)

    session.commit()

    assert registration.result(TIMEOUT_SECONDS).status_code == 401
