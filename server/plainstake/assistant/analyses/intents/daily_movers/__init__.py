"""What moved on the current trading day, and why."""
