"""The command with which an operator reads reports and suspends accounts."""
