"""The approved questions, room prompts and replies that members can send."""
