import pytest

from dev.database import migrate_database
from dev.server_process import ServerProcess
from tests.resilience.failures import FAILURES, Deployment, FailureInjector
from tests.resilience.postgres_cluster import run_postgres_cluster
from tests.resilience.tcp_proxy import TcpProxy
from tests.support.servers import open_http_client


@pytest.fixture(scope="session")
async def deployment():
    async with run_postgres_cluster() as cluster, TcpProxy(cluster.port) as database_proxy:
        database_url = f"postgresql://postgres@{database_proxy.address}/postgres"
        await migrate_database(database_url)
        async with ServerProcess(database_url) as server, TcpProxy(server.port) as client_proxy:
            yield Deployment(client_proxy, server, database_proxy, cluster)


@pytest.fixture
async def deployment_client(deployment):
    async with open_http_client(f"http://{deployment.client_proxy.address}") as http_client:
        yield http_client


@pytest.fixture(params=FAILURES)
def injector(request, deployment):
    return FailureInjector(FAILURES[request.param](deployment))
