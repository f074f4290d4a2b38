"""Catalogue text. Stored messages refer to template IDs, so never rename or remove an ID."""
