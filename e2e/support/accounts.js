import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { DATABASE_URL, REDIS_URL } from './environment';

const LICENCE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="500">
  <rect width="800" height="500" fill="#6b5744"/>
  <g transform="rotate(-2 400 250)" font-family="sans-serif" fill="#1b2a3a">
    <rect x="70" y="50" width="660" height="400" rx="28" fill="#dcefe4"/>
    <rect x="105" y="150" width="190" height="250" rx="10" fill="#9db4c4"/>
    <text x="105" y="115" font-size="38" font-weight="bold">SAMPLE LICENCE</text>
    <text x="335" y="215" font-size="34">NGATA, Aroha</text>
    <text x="335" y="285" font-size="34">14-03-1988</text>
  </g>
</svg>`;

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Fills the visible field of each label in `valuesByLabel`. */
export async function fillFields(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

/** Fills Create account, without submitting it, and returns the credentials. */
export async function fillRegistration(page, { dob = '1988-03-14' } = {}) {
  const email = `hemi-${randomUUID().slice(0, 8)}@fantail.test`;
  const password = randomUUID();
  await fillFields(page, {
    'Full name': 'Hemi Walker',
    'Mobile number': '021 123 4567',
    Email: email,
    Password: password,
  });
  await page.getByRole('button', { name: /^Date of birth/ }).click();
  await page.locator('input[type=date]').fill(dob);
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  return { email, password };
}

export async function chooseIdentityPhoto(page) {
  const buffer = await sharp(Buffer.from(LICENCE_SVG)).jpeg().toBuffer();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose photo').click(),
  ]);
  await fileChooser.setFiles({ name: 'licence.jpg', mimeType: 'image/jpeg', buffer });
}

/** Runs a back-office command, such as `players verify 7`, against the tests' database. */
export function runFlaskCommand(...commandArguments) {
  return promisify(execFile)('poetry', ['run', 'flask', '--app', 'dev.wsgi', ...commandArguments], {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL, REDIS_URL, FANTAIL_OPERATOR: 'end-to-end test' },
  });
}
