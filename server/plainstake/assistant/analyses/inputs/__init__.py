"""Reads what the analyses need from the question and the stored data. It writes no text."""
