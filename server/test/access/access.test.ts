import { describe, expect, it } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { operationsByTag } from '../../scripts/operationsByTag.js';
import { readAllRows } from '../support/databaseContent.js';
import { CALLERS, setUpAccessFixture } from './accessFixture.js';
import { ACCESS_TABLE } from './accessTable.js';

const operationsById = Object.assign({}, ...Object.values(operationsByTag));

it('has an access table entry for every operation in openapi.json', () => {
  const expectedIds = Object.values(openApiDocument.paths)
    .flatMap((pathItem) => Object.values(pathItem))
    .map(({ operationId }) => operationId);

  expect(ACCESS_TABLE.map(({ operationId }) => operationId).sort()).toEqual(expectedIds.sort());
});

describe.each(ACCESS_TABLE)('$operationId', ({ operationId, sendRequest, expectedOutcomes }) => {
  const cases = CALLERS.map((caller, index) => ({
    caller,
    expectedOutcome: expectedOutcomes[index],
  }));
  const allowedCases = cases.filter(({ expectedOutcome }) => expectedOutcome === 'ok');
  const deniedCases = cases.filter(({ expectedOutcome }) => expectedOutcome !== 'ok');

  it.each(allowedCases)('returns the declared response to $caller', async ({ caller }) => {
    const { status, schema } = operationsById[operationId].response;

    const response = await sendRequest(await setUpAccessFixture(caller));

    expect(response.status).toBe(status);
    // Parsing drops undeclared fields, so a leaked column fails the comparison.
    if (schema) expect(response.body).toEqual(schema.parse(response.body));
  });

  it.each(deniedCases)(
    'returns $expectedOutcome to $caller and writes nothing',
    async ({ caller, expectedOutcome }) => {
      const fixture = await setUpAccessFixture(caller);
      const expectedRows = readAllRows(fixture.server.db.$client);

      const response = await sendRequest(fixture);

      expect(response.body.code).toBe(expectedOutcome);
      expect(readAllRows(fixture.server.db.$client)).toEqual(expectedRows);
    },
  );
});
