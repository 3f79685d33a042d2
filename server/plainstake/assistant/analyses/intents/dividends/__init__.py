"""What the holdings pay, what was received, and when the next dividend is due."""
