"""The Twin Hub: one response that combines the state of every Member Twin feature."""
