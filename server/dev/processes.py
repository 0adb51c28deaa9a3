"""Production processes on loopback, for the fault tests and the benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import suppress
from dataclasses import replace
from pathlib import Path
from typing import Self

import redis
import requests
from flask import Flask

from dev.settings import SERVER_DIRECTORY
from fantail.app import create_app
from fantail.services import SystemClock
from fantail.settings import Settings
from tests.fakes.services import create_fake_services

LOOPBACK_HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return server.getsockname()[1]


def wait_until(
    is_ready: Callable[[], object], timeout_seconds: float = 90, interval_seconds: float = 0.02
) -> None:
    """Poll `is_ready`. A refused connection counts as not ready."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        with suppress(requests.ConnectionError, redis.ConnectionError):
            if is_ready():
                return
        time.sleep(interval_seconds)
    raise TimeoutError(f"The condition was still false after {timeout_seconds} seconds.")


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    if process.returncode is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


class Deployment:
    """A Redis of its own, gunicorn and Celery around one database. Exiting kills them all."""

    def __init__(self, database_url: str, log_directory: Path, **settings: object) -> None:
        self.log_directory = log_directory
        self.redis_port = find_free_port()
        self.api_port = find_free_port()
        self.api_url = f"http://{LOOPBACK_HOST}:{self.api_port}"
        self.settings = {
            "database_url": database_url,
            "redis_url": f"redis://{LOOPBACK_HOST}:{self.redis_port}/0",
            "secret_key": "loopback-deployment-secret-key-32-bytes",
            "payment_gateway_class": "tests.fakes.payment_gateway.FakePaymentGateway",
        } | settings
        self._processes: list[subprocess.Popen[bytes]] = []

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_: object) -> None:
        for process in self._processes:
            kill_process_group(process)

    def create_local_app(self) -> Flask:
        """Return an app in this process, on the same database and broker, to arrange data."""
        services = replace(create_fake_services(), clock=SystemClock())
        settings = Settings(
            **self.settings,
            # Its session stays open while a benchmark runs.
            idle_transaction_timeout_seconds=0,
            # Every app in a process shares one limiter, which must outlive this Redis.
            rate_limit_storage_url="memory://",
        )
        return create_app(settings, services)

    def start_redis(self) -> None:
        options = ["--bind", LOOPBACK_HOST, "--port", str(self.redis_port), "--save", ""]
        self._redis_process = self._start("redis", ["redis-server", *options])
        wait_until(redis.Redis(LOOPBACK_HOST, self.redis_port).ping)

    def stop_redis(self) -> None:
        kill_process_group(self._redis_process)

    def start_api(self, worker_count: int = 2) -> subprocess.Popen[bytes]:
        options = ["--bind", f"{LOOPBACK_HOST}:{self.api_port}", "--workers", str(worker_count)]
        process = self._start("api", [sys.executable, "-m", "gunicorn", "wsgi:app", *options])
        wait_until(lambda: requests.get(f"{self.api_url}/ready", timeout=60).ok)
        return process

    def start_worker(self, concurrency: int = 2) -> subprocess.Popen[bytes]:
        """Start a Celery worker with beat."""
        command = [sys.executable, "-m", "celery", "--app", "wsgi:celery", "worker", "--beat"]
        schedule_path = self.log_directory / f"schedule-{len(self._processes)}"
        options = ["--concurrency", str(concurrency), "--schedule", str(schedule_path)]
        return self._start("worker", [*command, *options, "--without-mingle", "--without-gossip"])

    def run_command(self, *arguments: str) -> subprocess.CompletedProcess[str]:
        return subprocess.run(
            [sys.executable, "-m", "flask", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self._build_environment(),
            capture_output=True,
            text=True,
        )

    def _build_environment(self) -> dict[str, str]:
        return os.environ | {name.upper(): str(value) for name, value in self.settings.items()}

    def _start(self, name: str, command: list[str]) -> subprocess.Popen[bytes]:
        with (self.log_directory / f"{name}.log").open("ab") as log_file:
            process = subprocess.Popen(
                command,
                cwd=SERVER_DIRECTORY,
                env=self._build_environment(),
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        self._processes.append(process)
        return process
