import { expect } from '@playwright/test';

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
