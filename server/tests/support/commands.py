import os
import subprocess
import sys

from dev.server_process import SERVER_DIRECTORY
from tests.support.servers import TIMEOUT_SECONDS


def run_module(module_name, *arguments, **environment):
    """Run python -m module_name to completion, with environment added to this process's."""
    return subprocess.run(
        [sys.executable, "-m", module_name, *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )
