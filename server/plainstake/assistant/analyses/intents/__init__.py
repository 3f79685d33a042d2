"""One module per intent. Each has one entry point, which fills an AnswerBuilder."""
