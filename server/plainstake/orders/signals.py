from django.dispatch import Signal

# Sent with `batch`, under the account's lock, before its drafts are confirmed. A receiver may cancel the drafts.
pre_confirm = Signal()
