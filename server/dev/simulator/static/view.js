/** Draws API data. Every value goes in as `textContent`, so a print name is never markup. */

const OUTCOME_LABELS = {
  winner: 'Winner',
  not_winner: 'Not a winner',
  not_drawn: 'Draw not yet held',
  settling: 'Prizes being calculated',
  in_progress: 'Still in play',
  claimed: 'Already paid',
  expired: 'Prize expired',
  cancelled: 'Cancelled',
};

const MONEY_FORMAT = new Intl.NumberFormat('en-NZ', { style: 'currency', currency: 'NZD' });
const TIME_FORMAT = new Intl.DateTimeFormat('en-NZ', {
  dateStyle: 'full',
  timeStyle: 'short',
  timeZone: 'Pacific/Auckland',
});

export function getElement(id) {
  return document.getElementById(id);
}

export function formatCents(cents) {
  return MONEY_FORMAT.format(cents / 100);
}

export function showStatus(section, message, isError = false) {
  const status = section.querySelector('.status');
  status.textContent = message;
  status.classList.toggle('error', isError);
}

export function showQuote(quote) {
  getElement('quote').hidden = !quote;
  getElement('quote-hint').hidden = Boolean(quote);
  if (!quote) {
    return;
  }
  getElement('quote').dataset.game = quote.game;
  getElement('quote-game').textContent = quote.gameName;
  getElement('quote-name').textContent = quote.printName;
  getElement('quote-lines').replaceChildren(...quote.lines.map(createLine));
  getElement('quote-draw').textContent =
    `Draw ${quote.drawNumber} closes ${TIME_FORMAT.format(new Date(quote.closesAt))}.`;
  getElement('quote-cost').textContent = formatCents(quote.costCents);
}

export function showPaperTicket(ticket, receiptSvg) {
  const receipt = new DOMParser().parseFromString(receiptSvg, 'image/svg+xml').documentElement;
  getElement('paper').replaceChildren(receipt);
  getElement('printer-actions').hidden = false;
  getElement('draw-fields').disabled = false;
  getElement('serial').value = ticket.serial;
  getElement('validation-code').value = ticket.validationCode;
}

export function showTicketList(tickets, onSelect) {
  const items = tickets.map((ticket) => {
    const prize = ticket.prizeCents > 0 ? ` · ${formatCents(ticket.prizeCents)}` : '';
    const button = createElement('button', OUTCOME_LABELS[ticket.outcome] + prize);
    button.append(createElement('small', `${ticket.gameName} · ends ${ticket.serial.slice(-4)}`));
    button.dataset.game = ticket.game;
    button.addEventListener('click', () => onSelect(ticket));
    const item = createElement('li');
    item.append(button);
    return item;
  });
  getElement('ticket-list').replaceChildren(...items);
}

function createLine({ numbers, bonus }, index) {
  const item = createElement('li');
  item.append(
    createElement('span', String.fromCharCode('A'.charCodeAt(0) + index), 'line-label'),
    ...numbers.map((number) => createElement('span', number, 'ball')),
  );
  if (bonus) {
    item.appendChild(createElement('span', bonus, 'ball')).dataset.game = 'bonus';
  }
  return item;
}

function createElement(tagName, textContent = '', className = '') {
  return Object.assign(document.createElement(tagName), { textContent, className });
}
