"""Sign-in, session renewal, sign-out and request authentication."""
