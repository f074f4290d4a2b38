"""Development entry point and stand-ins. Nothing in wagedial/ imports this package."""
