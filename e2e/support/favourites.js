import { API_URL } from './environment';
import { createTerminalClient, getNextDraw } from './server';

export const SIMULATOR_URL = `${API_URL}/dev/terminal`;

export const FAMILY_FAVOURITE = {
  game: 'main',
  withBonus: true,
  printName: "Nan's Whānau",
  lines: [
    { numbers: [3, 9, 14, 22, 27, 35], bonus: 7 },
    { numbers: [1, 8, 17, 22, 31, 38], bonus: 4 },
    { numbers: [3, 11, 14, 25, 33, 40], bonus: 2 },
    { numbers: [5, 12, 19, 26, 28, 36], bonus: 9 },
  ],
};

/** The most lines, and the name with the most bytes, that a store code can hold. */
export const LARGEST_FAVOURITE = {
  ...FAMILY_FAVOURITE,
  printName: '\u{20bb7}'.repeat(20),
  lines: Array(5).fill(FAMILY_FAVOURITE.lines).flat(),
};

export function createFavourite(player, favourite = FAMILY_FAVOURITE) {
  return player.api.post('/favourites', favourite);
}

/** Enters `storeCode` in the simulator, as a keyboard-style scanner does. */
export async function enterStoreCode(page, storeCode) {
  await page.getByText('Harbour Books, Dunedin').first().waitFor();
  await page.getByLabel('Store code').fill(storeCode);
  await page.getByLabel('Store code').press('Enter');
}

/** Sells the quoted ticket in the simulator, and returns the paper. */
export async function sellQuotedTicket(simulator) {
  await simulator.getByRole('button', { name: 'Sell ticket' }).click();
  await simulator.getByText(/^Sold\./).waitFor();
  return simulator.getByRole('region', { name: 'Paper ticket' });
}

/** Sells a Big Six store code for the open draw. */
export async function sellStoreCode(storeCode) {
  const { id: drawId } = await getNextDraw('main');
  return createTerminalClient().post('/terminal/tickets', { storeCode, drawId });
}
