"""What a company or fund is, how it has done, and what the user already owns of it."""
