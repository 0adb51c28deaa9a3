/** The calls that a real terminal makes, and the two that only the dev entry serves. */

const ERROR_MESSAGES = {
  store_code_not_recognised: 'That isn’t a Fantail store code.',
  store_code_damaged: 'The code didn’t read cleanly. Scan it again.',
  store_code_version_unsupported: 'This code is from a newer version of Fantail.',
  store_code_invalid: 'The numbers in this code can’t be played.',
  draw_closed: 'Too late: sales for that draw have closed.',
  ticket_not_recognised: 'No paper ticket has that serial.',
  ticket_cancelled: 'This ticket was cancelled.',
  validation_code_incorrect: 'The validation code doesn’t match this ticket.',
  already_claimed: 'This ticket’s prizes have already been paid.',
  no_prize: 'This ticket has no prize to pay.',
  not_drawn: 'No prize yet: this ticket still has a draw to finish. The customer keeps it.',
  claim_in_person: 'This prize is too large for a store. The customer claims it in person.',
  claim_expired: 'The time to claim this prize has passed.',
};

let terminalKey = '';

async function sendRequest(path, body, headers = {}) {
  const response = await fetch(path, {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${terminalKey}`,
      'Content-Type': 'application/json',
      ...headers,
    },
    body: body && JSON.stringify(body),
  }).catch(() => {
    throw new Error('The server didn’t answer. Check that it is running, then try again.');
  });
  if (!response.ok) {
    const { code, message } = await response.json();
    throw Object.assign(new Error(ERROR_MESSAGES[code] ?? message), { code });
  }
  return response;
}

async function requestJson(path, body, headers) {
  return (await sendRequest(path, body, headers)).json();
}

function getTicketPath(serial) {
  return `/terminal/tickets/${encodeURIComponent(serial)}`;
}

export async function loadSetup() {
  const setup = await requestJson('/dev/terminal/setup');
  terminalKey = setup.terminalKey;
  return setup;
}

export function runDraw(game, numbers) {
  return requestJson('/dev/draws/run', { game, ...numbers });
}

export function requestQuote(storeCode, drawCount) {
  return requestJson('/terminal/quotes', { storeCode, drawCount });
}

export function sellTicket(order, idempotencyKey) {
  return requestJson('/terminal/tickets', order, { 'Idempotency-Key': idempotencyKey });
}

export async function fetchReceipt(serial) {
  return (await sendRequest(`${getTicketPath(serial)}/receipt`)).text();
}

export function cancelTicket(serial) {
  return requestJson(`${getTicketPath(serial)}/cancel`, {});
}

export function claimPrizes(serial, validationCode) {
  const headers = { 'Idempotency-Key': createIdempotencyKey() };
  return requestJson(`${getTicketPath(serial)}/claim`, { validationCode }, headers);
}

// crypto.randomUUID() is missing when the page is opened by a LAN address over HTTP.
export function createIdempotencyKey() {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
