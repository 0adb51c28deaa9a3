"""Prepares the database, then runs the API and the Celery worker until either stops."""

import argparse
import os
import signal
import socket
import subprocess
import sys
from tempfile import TemporaryDirectory

import redis
from sqlalchemy.exc import OperationalError

from dev.databases import prepare_database
from dev.seed import prepare_dev_data
from dev.settings import SERVER_DIRECTORY, load_dev_settings

# Phones on the local network reach the API at this machine's address.
HOST = "0.0.0.0"
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
API_COMMAND = "gunicorn dev.wsgi:app -w 1 -k gevent --graceful-timeout 1 --log-level warning"
WORKER_COMMAND = "celery -q -A dev.wsgi:celery worker --beat -c 1 --without-mingle --without-gossip"


def prepare_services(port: int, reset: bool) -> None:
    settings = load_dev_settings()
    try:
        socket.create_server((HOST, port)).close()
    except OSError:
        sys.exit(f"Port {port} is in use. Stop the other server, or set PORT.")
    try:
        redis.Redis.from_url(settings.redis_url).ping()
    except redis.ConnectionError as error:
        sys.exit(f"Redis is not reachable. Start it, or set REDIS_URL. {error}")
    try:
        prepare_database(settings.database_url, reset=reset)
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"PostgreSQL is not reachable. Start it, or set DATABASE_URL. {reason}")
    prepare_dev_data()


def run_processes(commands: list[list[str]]) -> None:
    # A new session keeps Ctrl-C from the children, so each receives exactly one signal, below.
    processes = [
        subprocess.Popen(
            [sys.executable, "-m", *command],
            cwd=SERVER_DIRECTORY,
            start_new_session=True,
        )
        for command in commands
    ]
    try:
        os.wait()
        sys.exit("The API or the worker stopped.")
    except KeyboardInterrupt:
        pass
    finally:
        for signal_number in STOP_SIGNALS:
            signal.signal(signal_number, signal.SIG_IGN)
        for process in processes:
            process.terminate()
        for process in processes:
            process.wait()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    reset = parser.parse_args().reset
    port = int(os.environ.get("PORT", "8000"))
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.default_int_handler)

    prepare_services(port, reset)
    with TemporaryDirectory() as state_directory:
        run_processes(
            [
                [*API_COMMAND.split(), "--bind", f"{HOST}:{port}"],
                [*WORKER_COMMAND.split(), "--schedule", f"{state_directory}/schedule"],
            ]
        )


if __name__ == "__main__":
    main()
