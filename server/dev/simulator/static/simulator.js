import * as api from './api.js';
import { chooseDrawNumbers } from './drawNumbers.js';
import {
  formatCents,
  getElement,
  showPaperTicket,
  showQuote,
  showStatus,
  showTicketList,
} from './view.js';
import { readImage, readWebcam } from './qrReader.js';

const MAX_DRAW_COUNT = 10;

const state = { sampleStoreCode: '', sale: null, ticket: null, webcamController: null };

/** Runs `action` unless `section` is busy, and shows the message that it returns or throws. */
async function runAction(section, action) {
  if (section.ariaBusy === 'true') {
    return;
  }
  section.ariaBusy = 'true';
  showStatus(section, '');
  try {
    showStatus(section, (await action()) ?? '');
  } catch (error) {
    showStatus(section, error.message, true);
  } finally {
    section.ariaBusy = 'false';
  }
}

function handleSubmit(formId, action) {
  getElement(formId).addEventListener('submit', (event) => {
    event.preventDefault();
    runAction(event.target, action);
  });
}

async function refreshSetup() {
  const { storeName, sampleStoreCode, tickets } = await api.loadSetup();
  state.sampleStoreCode = sampleStoreCode;
  getElement('store-name').textContent = storeName;
  showTicketList(tickets, (ticket) => {
    runAction(getElement('printer-form'), () => printTicket(ticket));
    getElement('paper').scrollIntoView({ behavior: 'smooth', block: 'center' });
  });
}

async function loadQuote(storeCode) {
  const drawCount = Number(getElement('draw-count').value);
  const quote = await api.requestQuote(storeCode, drawCount);
  // One key for each quote: selling again after a lost response returns the first ticket.
  const idempotencyKey = api.createIdempotencyKey();
  state.sale = { order: { storeCode, drawId: quote.drawId, drawCount }, idempotencyKey };
  showQuote(quote);
}

async function readStoreCode() {
  showQuote(null);
  showStatus(getElement('sell-form'), '');
  // The next scan from a keyboard-style scanner then replaces this one.
  getElement('store-code').select();
  await loadQuote(getElement('store-code').value);
}

function submitStoreCode(storeCode) {
  getElement('store-code').value = storeCode;
  getElement('read-form').requestSubmit();
}

async function openImage(file) {
  const text = await readImage(file);
  if (text) {
    submitStoreCode(text);
  } else {
    showStatus(getElement('read-form'), 'There’s no readable code in that image.', true);
  }
}

async function toggleWebcam() {
  if (state.webcamController) {
    state.webcamController.abort();
    return;
  }
  state.webcamController = new AbortController();
  getElement('toggle-webcam').textContent = 'Stop webcam';
  try {
    const text = await readWebcam(getElement('webcam'), state.webcamController.signal);
    if (text) {
      submitStoreCode(text);
    }
  } catch (error) {
    showStatus(getElement('read-form'), error.message, true);
  } finally {
    state.webcamController = null;
    getElement('toggle-webcam').textContent = 'Use webcam';
  }
}

async function sellTicket() {
  const { order, idempotencyKey } = state.sale;
  try {
    const ticket = await api.sellTicket(order, idempotencyKey);
    await printTicket(ticket);
    showQuote(null);
    await refreshSetup();
    return `Sold. Take ${formatCents(ticket.costCents)} from the customer.`;
  } catch (error) {
    if (error.code === 'draw_closed') {
      await loadQuote(order.storeCode);
    }
    throw error;
  }
}

async function printTicket(ticket) {
  showPaperTicket(ticket, await api.fetchReceipt(ticket.serial));
  state.ticket = ticket;
  for (const formId of ['printer-form', 'draw-form', 'claim-form']) {
    showStatus(getElement(formId), '');
  }
}

async function cancelTicket() {
  const ticket = await api.cancelTicket(state.ticket.serial);
  await printTicket(ticket);
  await refreshSetup();
  return `Cancelled. Refund ${formatCents(ticket.costCents)} to the customer.`;
}

async function runDraw() {
  // Exact Four is drawn as part of Big Six.
  const game = state.ticket.game === 'order' ? 'main' : state.ticket.game;
  const draw = await api.runDraw(
    game,
    chooseDrawNumbers(state.ticket, getElement('draw-outcome').value),
  );
  await refreshSetup();
  return `Draw ${draw.number} is settled: ${draw.result.join(', ')}.`;
}

async function payPrize() {
  const claim = await api.claimPrizes(
    getElement('serial').value,
    getElement('validation-code').value,
  );
  await refreshSetup();
  const remainder =
    claim.claimInPersonCents > 0
      ? ` They claim another ${formatCents(claim.claimInPersonCents)} in person.`
      : '';
  return `Pay the customer ${formatCents(claim.paidCents)}.${remainder}`;
}

for (let drawCount = 1; drawCount <= MAX_DRAW_COUNT; drawCount += 1) {
  getElement('draw-count').add(new Option(drawCount));
}
handleSubmit('read-form', readStoreCode);
handleSubmit('sell-form', sellTicket);
handleSubmit('printer-form', cancelTicket);
handleSubmit('draw-form', runDraw);
handleSubmit('claim-form', payPrize);
getElement('toggle-webcam').addEventListener('click', toggleWebcam);
getElement('use-sample-code').addEventListener('click', () =>
  submitStoreCode(state.sampleStoreCode),
);
getElement('open-image').addEventListener('click', () => getElement('image-file').click());
getElement('image-file').addEventListener('change', ({ target }) => {
  openImage(target.files[0]);
  target.value = '';
});
document.addEventListener('paste', ({ clipboardData }) => {
  if (clipboardData.files.length > 0) {
    openImage(clipboardData.files[0]);
  }
});
getElement('print-ticket').addEventListener('click', () => window.print());
getElement('draw-count').addEventListener('change', () =>
  runAction(getElement('sell-form'), () => loadQuote(state.sale.order.storeCode)),
);
runAction(getElement('read-form'), refreshSetup);
