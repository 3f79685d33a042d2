def get_error(response):
    """Return (status code, first error code) of an API error response."""
    return response.status_code, response.json()["errors"][0]["code"]
