"""Volatility, beta, drawdown, and what a fall would cost."""
