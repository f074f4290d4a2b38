"""Member Twin participation: opt-in, matching and the life cycle of a match."""
