import { buildLineResult, buildSettledDraw } from '../fixtures/tickets';

export const TICKET_ROUTE = 'GET /tickets/{id}';

export function buildUnsettledDraw() {
  return buildSettledDraw({
    status: 'drawn',
    lines: [buildLineResult({ matchedIndexes: [0, 2, 5], division: 7, prizeCents: null })],
    prizeCents: null,
    prizeStatus: null,
    claimBy: null,
  });
}
