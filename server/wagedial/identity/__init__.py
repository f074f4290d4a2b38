"""Verification of Sign in with Apple and Google Sign-In credentials."""
