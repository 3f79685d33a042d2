"""One analysis per intent: it reads the same selectors as the screens and words the result."""
