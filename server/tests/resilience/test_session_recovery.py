from tests.support.members import sign_in

MEMBER_COUNT = 4
RENEWAL_COUNT = 10


async def renew_and_use_session(injector, member):
    """Return the status codes of all responses other than outages."""
    status_codes = set()
    renewal_body = {"refreshToken": member.refresh_token}
    for _ in range(RENEWAL_COUNT):
        renewal = await injector.retry_request(member, "POST", "/auth/refresh", renewal_body)
        account_read = await injector.retry_request(member, "GET", "/account")
        status_codes |= {renewal.status_code, account_read.status_code}
    return status_codes


async def test_no_member_is_signed_out(injector, deployment_client):
    members = [await sign_in(deployment_client) for _ in range(MEMBER_COUNT)]

    status_codes = await injector.run_workloads(
        renew_and_use_session(injector, member) for member in members
    )

    assert status_codes == [{200}] * MEMBER_COUNT
