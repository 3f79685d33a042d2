"""The assistant for an operator's own chat-completions server."""
