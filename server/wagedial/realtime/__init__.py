"""The Socket.IO server and the events that it delivers."""
