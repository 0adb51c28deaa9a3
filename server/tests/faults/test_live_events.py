import queue

import socketio

from dev import bulk_data
from dev.processes import wait_until
from fantail.live_events import RedisEventPublisher


def connect_socket(api_url, token):
    events = queue.SimpleQueue()
    client = socketio.Client(reconnection=False)
    client.on("refresh", lambda payload: events.put(payload["resources"]))
    client.connect(api_url, auth={"token": token}, transports=["websocket"], wait_timeout=30)
    return client, events


def test_player_event_reaches_only_that_player(deployment):
    deployment.start_api()
    own_token, other_token = bulk_data.list_session_tokens(2)
    sockets = [connect_socket(deployment.api_url, t) for t in (own_token, other_token, "invalid")]
    publisher = RedisEventPublisher(deployment.settings["redis_url"])

    # Each worker subscribes to Redis only after its first connection, so the pair is repeated.
    def publish_until_received():
        publisher.publish(["wallet"], player_id=1)
        publisher.publish(["games"], player_id=None)
        return all(events.qsize() >= 4 for _, events in sockets)

    wait_until(publish_until_received, interval_seconds=0.1)

    received = [{events.get()[0] for _ in range(4)} for _, events in sockets]
    for client, _ in sockets:
        client.disconnect()
    assert received == [{"wallet", "games"}, {"games"}, {"games"}]
