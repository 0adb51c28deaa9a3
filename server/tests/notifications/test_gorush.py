"""The adapter against a local mock that follows gorush's router/server.go and logx/log.go."""

import json
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Event, Thread

import pytest

from fantail.notifications.gorush import GorushPushSender
from fantail.notifications.models import DevicePlatform, NotificationKind
from fantail.notifications.sender import PushMessage, PushUnavailableError

NOW = datetime(2027, 1, 13, 0, 30, tzinfo=UTC)
MESSAGE = PushMessage(
    token="token-0",
    platform=DevicePlatform.IOS,
    notification_id=42,
    kind=NotificationKind.RESULTS_READY,
    ref="7",
    title="Kia ora, whānau",
    body="See how your numbers went.",
    expires_at=NOW + timedelta(hours=6),
)
COMMON_FIELDS = {
    "notif_id": "0",
    "tokens": ["token-0"],
    "title": "Kia ora, whānau",
    "message": "See how your numbers went.",
    "sound": "default",
    "data": {"body": {"id": "42", "kind": "results_ready", "ref": "7"}},
}


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        gateway = self.server
        content = self.rfile.read(int(self.headers["Content-Length"]))
        notifications = json.loads(content)["notifications"]
        gateway.requests.append(notifications)
        gateway.may_respond.wait()
        is_valid = self.path == "/api/push" and 1 <= len(notifications) <= 100
        logs = [
            {"notif_id": item["notif_id"], "type": "failed-push", "token": "***", "error": error}
            for item in notifications
            if (error := gateway.token_errors.get(item["tokens"][0]))
        ]
        body = json.dumps({"success": "ok", "counts": len(notifications), "logs": logs})
        self.send_response(gateway.status if is_valid else 400)
        self.end_headers()
        self.wfile.write(body.encode())

    def log_message(self, *_args):
        pass


@pytest.fixture
def gateway():
    with HTTPServer(("127.0.0.1", 0), GatewayHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}/"
        server.requests, server.token_errors, server.status = [], {}, 200
        server.may_respond = Event()
        server.may_respond.set()
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.may_respond.set()
        server.shutdown()


@pytest.fixture
def sender(gateway):
    return GorushPushSender(gateway.url, "nz.fantail.app")


def build_messages(message_count):
    return [replace(MESSAGE, token=f"token-{index}") for index in range(message_count)]


def test_ios_message_has_the_apns_fields(gateway, sender):
    sender.send([MESSAGE], NOW)

    assert gateway.requests[0][0] == COMMON_FIELDS | {
        "platform": 1,
        "topic": "nz.fantail.app",
        "push_type": "alert",
        "collapse_id": "42",
        "expiration": 1799821800,
    }


def test_android_message_has_the_fcm_fields_and_no_topic(gateway, sender):
    sender.send([replace(MESSAGE, platform=DevicePlatform.ANDROID)], NOW)

    assert gateway.requests[0][0] == COMMON_FIELDS | {
        "platform": 2,
        "android": {"ttl": "21600s", "notification": {"channel_id": "default", "tag": "42"}},
    }


def test_requests_stay_within_the_gateways_limit(gateway, sender):
    sender.send(build_messages(250), NOW)

    assert [len(request) for request in gateway.requests] == [100, 100, 50]


@pytest.mark.parametrize("error", ["Unregistered", "Requested entity was not found."])
def test_invalid_token_is_identified_although_the_gateway_masks_it(gateway, sender, error):
    gateway.token_errors = {"token-130": error}

    assert sender.send(build_messages(150), NOW) == {"token-130"}


def test_other_failure_keeps_the_token(gateway, sender):
    gateway.token_errors = {"token-0": "PayloadTooLarge"}

    assert sender.send([MESSAGE], NOW) == set()


def test_full_gateway_queue_is_retryable(gateway, sender):
    gateway.token_errors = {"token-0": "max capacity reached"}

    with pytest.raises(PushUnavailableError, match="max capacity"):
        sender.send([MESSAGE], NOW)


def test_error_status_is_retryable(gateway, sender):
    gateway.status = 502

    with pytest.raises(PushUnavailableError, match="502"):
        sender.send([MESSAGE], NOW)


def test_timeout_is_retryable(gateway):
    gateway.may_respond.clear()

    with pytest.raises(PushUnavailableError, match="timed out"):
        GorushPushSender(gateway.url, "nz.fantail.app", timeout_seconds=0.05).send([MESSAGE], NOW)


def test_provider_outage_is_retryable(gateway, sender):
    gateway.token_errors = {"token-0": "fcm service send message error: unavailable"}

    with pytest.raises(PushUnavailableError, match="fcm"):
        sender.send([MESSAGE], NOW)


def test_outage_of_one_provider_does_not_repeat_the_messages_of_the_other(gateway, sender):
    gateway.token_errors = {"token-0": "fcm service send message error: unavailable"}

    assert sender.send(build_messages(2), NOW) == set()
