"""Operator command: python -m wagedial.operator {reports,suspend,unsuspend}"""

import argparse
import asyncio
import sys
from collections.abc import Sequence

from wagedial.command_errors import exit_on_database_error, exit_on_invalid_settings
from wagedial.database import create_database_engine
from wagedial.operator.service import (
    ReportSummary,
    delete_suspension,
    list_reports,
    suspend_identity,
)
from wagedial.realtime.publishing import PublishingSession, create_session_factory
from wagedial.realtime.server import create_socket_server
from wagedial.safety.models import Report
from wagedial.settings import ConnectionSettings

ROW_FORMAT = "{:<8}{:<18}{:<18}{:<14}{:<9}{}"
HEADER = ROW_FORMAT.format("ID", "CREATED (UTC)", "REASON", "TARGET", "REPORTS", "SUSPENDED")
TARGET_PREFIX_LENGTH = 12


def parse_arguments(command_line: Sequence[str]) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m wagedial.operator")
    commands = parser.add_subparsers(dest="command", required=True)
    reports_parser = commands.add_parser("reports", help="list reports, newest first")
    reports_parser.add_argument("--limit", type=parse_positive_integer, default=50)
    for name, description in (
        ("suspend", "exclude the target of a report from Member Twin"),
        ("unsuspend", "let the target of a report opt in again"),
    ):
        command_parser = commands.add_parser(name, help=description)
        command_parser.add_argument("report_id", type=parse_positive_integer)
    return parser.parse_args(command_line)


def parse_positive_integer(text: str) -> int:
    if not text.isdecimal() or int(text) == 0:
        raise argparse.ArgumentTypeError(f"expected a positive integer, got {text!r}")
    return int(text)


def format_target(report: Report) -> str:
    return report.target_hash.hex()[:TARGET_PREFIX_LENGTH]


def format_summary(summary: ReportSummary) -> str:
    return ROW_FORMAT.format(
        summary.report.id,
        f"{summary.report.created_at:%Y-%m-%d %H:%M}",
        summary.report.reason,
        format_target(summary.report),
        summary.target_report_count,
        "yes" if summary.is_target_suspended else "no",
    )


async def execute_command(db_session: PublishingSession, arguments: argparse.Namespace) -> int:
    """Print the result of the command, and return its exit code."""
    if arguments.command == "reports":
        summaries = await list_reports(db_session, arguments.limit)
        print(HEADER, *map(format_summary, summaries), sep="\n")
        return 0

    report = await db_session.get(Report, arguments.report_id)
    if report is None:
        print(f"No report has report_id={arguments.report_id}", file=sys.stderr)
        return 1
    if arguments.command == "suspend":
        await suspend_identity(db_session, report.target_hash)
        print(f"Suspended {format_target(report)}")
    else:
        await delete_suspension(db_session, report.target_hash)
        print(f"Unsuspended {format_target(report)}")
    return 0


async def connect_and_execute(settings: ConnectionSettings, arguments: argparse.Namespace) -> int:
    engine = create_database_engine(settings)
    # This process has no sockets; with REDIS_URL its events reach those of the workers.
    create_db_session = create_session_factory(engine, create_socket_server(settings.redis_url))
    try:
        async with create_db_session() as db_session:
            return await execute_command(db_session, arguments)
    finally:
        await engine.dispose()


def main() -> None:
    arguments = parse_arguments(sys.argv[1:])
    with exit_on_invalid_settings():
        settings = ConnectionSettings()
    with exit_on_database_error(settings.database_url):
        sys.exit(asyncio.run(connect_and_execute(settings, arguments)))


if __name__ == "__main__":
    main()
