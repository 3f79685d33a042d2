"""The time-weighted return beside the S&P 500, and the same comparison in money."""
