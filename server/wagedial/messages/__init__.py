"""Waves, journey cards, questions and replies, and their daily quotas."""
