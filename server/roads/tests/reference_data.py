"""Access to the real NVDB data that is kept outside the repository."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import pytest
from django.test import override_settings

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
NVDB_DIRECTORY = REPOSITORY_DIRECTORY / os.getenv("REFERENCE_DATA_DIRECTORY", "../shared") / "nvdb"
REFERENCE_DATA_MARKS = [
    pytest.mark.reference_data,
    pytest.mark.skipif(not NVDB_DIRECTORY.is_dir(), reason=f"{NVDB_DIRECTORY} does not exist"),
    pytest.mark.django_db,
]


@contextmanager
def serve_reference_nvdb(failure_interval=0):
    """Point NVDB_BASE_URL at the replay server, which fails every `failure_interval`th request."""
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    options = [f"--port={port}", f"--failure-interval={failure_interval}"]
    command = [sys.executable, NVDB_DIRECTORY / "serve_nvdb.py", *options]
    with subprocess.Popen(command, stdout=subprocess.PIPE, stderr=subprocess.DEVNULL) as server:
        try:
            server.stdout.readline()
            with override_settings(NVDB_BASE_URL=f"http://127.0.0.1:{port}"):
                yield
        finally:
            server.terminate()
