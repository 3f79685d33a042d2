"""Checks PostgreSQL and Redis, and creates the database. A failure exits with one line that names the remedy."""

import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from dev.settings import DATABASE_URL, REDIS_URL

CONNECT_TIMEOUT_SECONDS = 5
CREATE_ROLE_COMMAND = 'sudo -u postgres createuser --createdb "$USER"'


def describe_connection_error(error: psycopg.OperationalError) -> str:
    # libpq gives no SQLSTATE for a failed connection. A server that answered sends a FATAL message.
    _, separator, reason = str(error).splitlines()[0].partition("FATAL:")
    if not separator:
        return "PostgreSQL is unreachable. Start it, or set DATABASE_URL to the address of a running server."
    return (
        f"PostgreSQL refused the connection ({reason.strip()}). "
        f"Run `{CREATE_ROLE_COMMAND}`, or set DATABASE_URL to one with a valid user and password."
    )


def create_database(database_url: str) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    try:
        with psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
                connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
    except psycopg.errors.InsufficientPrivilege:
        sys.exit(f"The PostgreSQL role cannot create the database {database_name}. Run `ALTER ROLE ... CREATEDB`.")
    except psycopg.OperationalError as error:
        sys.exit(describe_connection_error(error))


def check_redis(redis_url: str) -> None:
    try:
        redis.Redis.from_url(redis_url, socket_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except (redis.AuthenticationError, redis.ResponseError) as error:
        sys.exit(f"Redis refused the connection ({error}). Set REDIS_URL to one with a valid password and database.")
    except redis.RedisError:
        sys.exit("Redis is unreachable. Start it with `redis-server`, or set REDIS_URL to a running server.")


if __name__ == "__main__":
    create_database(DATABASE_URL)
    check_redis(REDIS_URL)
