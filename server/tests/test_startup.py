import pytest

from roamlark.core.startup import require_database, require_redis
from roamlark.production import load_settings


@pytest.mark.parametrize("secret_key", ["", "secret", "a" * 64])
def test_production_refuses_a_missing_or_weak_secret(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings()


def test_unreachable_database_is_reported_without_its_password(unused_tcp_port):
    with pytest.raises(SystemExit, match=r"DATABASE_URL=postgresql://ana:\*\*\*@127.0.0.1"):
        require_database(f"postgresql://ana:password@127.0.0.1:{unused_tcp_port}/roamlark")


def test_unreachable_redis_is_reported_with_its_address(unused_tcp_port):
    with pytest.raises(SystemExit, match=f"REDIS_URL=redis://127.0.0.1:{unused_tcp_port}"):
        require_redis(f"redis://127.0.0.1:{unused_tcp_port}")
