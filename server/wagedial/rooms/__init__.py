"""Guided Decision Rooms: one for each kit."""
