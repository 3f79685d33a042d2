"""Explains a term from the glossary, with the user's own figure where there is one."""
