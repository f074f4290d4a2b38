"""Accounts: one for each identity provider and subject."""
