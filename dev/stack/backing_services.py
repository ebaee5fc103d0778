"""Gives backingServices.ts the server's own PostgreSQL and Redis clients."""

import json
import sys

import psycopg
import redis


def run_sql(database_url: str, sql: str) -> object:
    """Returns the first value of the result. `database_url` need not name an existing database."""
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        cursor = connection.execute(sql)
        row = cursor.fetchone() if cursor.description else None
        return row[0] if row else None


def ping_redis(redis_url: str) -> object:
    return redis.Redis.from_url(redis_url, socket_connect_timeout=5).ping()


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    client = redis.Redis.from_url(redis_url)
    for key in client.scan_iter(f"{key_prefix}*"):
        client.delete(key)


if __name__ == "__main__":
    function_name, *arguments = sys.argv[1:]
    try:
        json.dump(globals()[function_name](*arguments), sys.stdout)
    except (psycopg.Error, redis.RedisError) as error:
        sys.exit(str(error).splitlines()[0])
