from dataclasses import replace
from datetime import timedelta

from fantail.notifications import preferences, service
from fantail.notifications.delivery import BACKOFF_DURATION, deliver_next_batch
from fantail.notifications.models import Notification, NotificationKind, PushDevice
from tests.factories import count_rows, update_player
from tests.notifications.factories import create_device, create_notification, enable_reminders


def test_message_is_pushed_once_to_each_device(player, push_sender):
    tokens = [create_device(player, "phone"), create_device(player, "tablet")]
    create_notification(player)

    deliver_next_batch()
    deliver_next_batch()

    assert [message.token for message in push_sender.messages] == tokens


def test_message_of_a_rolled_back_transaction_is_not_pushed(player, push_sender, session):
    create_device(player)
    service.add_notification(player.id, NotificationKind.IDENTITY, "Title", "Body")
    session.rollback()

    deliver_next_batch()

    assert push_sender.messages == []


def test_delivery_catches_up_after_a_gateway_outage(player, push_sender, clock):
    create_device(player)
    create_notification(player)
    push_sender.is_available = False
    deliver_next_batch()

    push_sender.is_available = True
    clock.time += BACKOFF_DURATION
    deliver_next_batch()

    assert len(push_sender.messages) == 1


def test_failing_gateway_is_not_called_during_the_backoff(player, push_sender):
    create_device(player)
    create_notification(player)
    push_sender.is_available = False

    deliver_next_batch()
    deliver_next_batch()

    assert push_sender.call_count == 1


def test_expired_message_is_not_pushed(player, push_sender, clock):
    create_device(player)
    clock.time = create_notification(player).push_expires_at

    deliver_next_batch()

    assert push_sender.messages == []


def test_invalid_token_is_removed(player, push_sender):
    create_device(player, "valid")
    push_sender.invalid_tokens = {create_device(player, "uninstalled")}
    create_notification(player)

    deliver_next_batch()

    assert (count_rows(PushDevice), count_rows(PushDevice, token="valid")) == (1, 1)


def test_self_exclusion_is_checked_when_a_reminder_is_sent(player, push_sender, clock):
    create_device(player)
    enable_reminders(player)
    create_notification(player, kind=NotificationKind.JACKPOT_REMINDER)
    update_player(player, self_excluded_until=clock.time + timedelta(days=30))

    deliver_next_batch()

    assert push_sender.messages == []


def test_reminder_is_not_sent_after_reminders_are_turned_off(player, push_sender):
    create_device(player)
    create_notification(player, kind=NotificationKind.JACKPOT_REMINDER)
    preferences.save_preference(player.id, False, 6)

    deliver_next_batch()

    assert push_sender.messages == []


def test_self_excluded_player_still_gets_account_messages(player, push_sender, clock):
    create_device(player)
    update_player(player, self_excluded_until=clock.time + timedelta(days=30))
    create_notification(player, kind=NotificationKind.WITHDRAWAL)

    deliver_next_batch()

    assert len(push_sender.messages) == 1


def test_without_a_gateway_a_message_is_only_in_the_inbox(app, player, services):
    app.extensions["services"] = replace(services, push_sender=None)
    create_device(player)
    create_notification(player)

    deliver_next_batch()

    assert count_rows(Notification, push_pending=False) == 1
