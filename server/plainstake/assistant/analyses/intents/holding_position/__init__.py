"""The shares, value, cost, gain and weight of a holding."""
