"""Blocks, reports and suspensions."""
