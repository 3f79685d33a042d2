"""The sentences and reasoning steps that more than one intent uses."""
