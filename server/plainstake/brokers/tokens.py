from plainstake.brokers.models import BrokerConnection
from plainstake.common.encryption import decrypt_token


def get_connection_token(connection: BrokerConnection) -> str:
    return decrypt_token(connection.encrypted_token)
