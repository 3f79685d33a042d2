"""Turns a user's message into analysis requests. The classifier chooses the intent; patterns extract its parameters."""
