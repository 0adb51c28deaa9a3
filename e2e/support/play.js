import { expect } from '@playwright/test';

import { API_URL } from './environment';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function pickNumbers(page, numbers) {
  for (const number of numbers) {
    await page.getByRole('checkbox', { name: `Number ${number}`, exact: true }).click();
  }
}

export async function pickDigits(page, digits) {
  for (const digit of digits) await getButton(page, `Digit ${digit}`).click();
}

/** Adds `lineCount` lines, 4 or more, from the sheet on Buy. */
export async function quickPickLines(page, lineCount) {
  await getButton(page, 'Quick pick several lines').click();
  for (let count = 4; count < lineCount; count += 1) await getButton(page, 'More lines').click();
  await getButton(page, `Add ${lineCount} lines`).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens Confirm for one Big Six line, which costs $0.70. */
export async function reviewOneLine(page) {
  await page.goto('/buy/main');
  await getButton(page, 'Quick pick').click();
  await expect(getButton(page, 'Pick again')).toBeVisible();
  await getButton(page, 'Review ticket').click();
  await expect(page.getByText('Confirm your ticket')).toBeVisible();
}

/** Handles each POST /tickets with `handler(route)`. */
export function interceptPurchases(page, handler) {
  return page.route(`${API_URL}/tickets`, (route) =>
    route.request().method() === 'POST' ? handler(route) : route.fallback(),
  );
}

/** Lets the server complete each purchase, and drops the connection before its response arrives. */
export function dropPurchaseResponses(page) {
  return interceptPurchases(page, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
}
