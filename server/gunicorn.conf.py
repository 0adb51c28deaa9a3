"""The production server: `gunicorn wsgi:app`, run in this directory."""

import gc
import os
import time

bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))

# A WebSocket would hold a whole thread of a threaded worker. The app is not preloaded, because
# gevent must patch the standard library before psycopg and redis are imported.
worker_class = "gevent"
worker_connections = 10_000

# Longer than a load balancer's usual 60-second idle timeout, so that the balancer closes first.
keepalive = 75
# Longer than the payment gateway's 10 seconds, so that a restart lets a top-up finish.
graceful_timeout = 20

# Its default path is shared by every gunicorn that the user runs.
control_socket_disable = True

# A socket for each worker, so that the kernel spreads connections among them.
reuse_port = True


def post_worker_init(_worker: object) -> None:
    # A full collection would otherwise walk every imported module, and stall all requests.
    gc.freeze()


def post_request(_worker: object, _request: object, _environ: object, _response: object) -> None:
    # gevent switches only when a socket blocks, so a busy connection would starve the others.
    time.sleep(0)
