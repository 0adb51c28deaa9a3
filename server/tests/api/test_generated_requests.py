"""Valid and invalid requests that Schemathesis generates for every route."""

import contextvars

import hypothesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.openapi import api_schema

EXAMPLE_COUNT = 30


@api_schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=hypothesis.HealthCheck,
)
def test_response_matches_the_schema_and_is_not_a_server_error(case, app, player, terminal):
    caller = terminal if case.operation.path.startswith("/terminal") else player

    response = contextvars.Context().run(case.call, app=app, headers=caller.headers)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
