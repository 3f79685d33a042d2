def build_scenario(closes, splits=None):
    return {
        "benchmark": dict.fromkeys(closes, 1000),
        "instruments": [{"symbol": "AAA", "name": "Acme", "closes": closes, "splits": splits or {}}],
        "accounts": [],
    }
