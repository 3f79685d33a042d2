"""One module or package per intent, named after it. No intent imports another."""
