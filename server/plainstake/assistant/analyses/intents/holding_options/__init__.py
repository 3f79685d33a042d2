"""The position, what bears on it, and two or three options. None is recommended."""
