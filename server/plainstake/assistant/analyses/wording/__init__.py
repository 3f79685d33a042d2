"""Sentences, reasoning steps and inputs that the intents are composed of."""
