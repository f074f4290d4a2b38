"""The Wagedial server: sign-in, purchase records and Member Twin."""
