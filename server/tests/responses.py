def get_error(response):
    """Return the status and the error code, for one comparison that shows both on failure."""
    return response.status_code, response.json()["code"] if response.is_error else None
