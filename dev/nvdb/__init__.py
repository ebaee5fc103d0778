"""A fictional district in NVDB's format, for development without the national road database."""

import sys
from pathlib import Path

# The district is built with the server's own label and record functions.
sys.path.append(str(Path(__file__).resolve().parents[2] / "server"))
