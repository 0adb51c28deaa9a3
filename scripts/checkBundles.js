// Checks the output of `npm run export`: no development code, no test login, and small assets.
const fs = require('node:fs');
const path = require('node:path');
const accounts = require('../dev/accounts.json');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
const MAX_ANDROID_ASSET_BYTES = 2_000_000;
// A source map lists each module by its path from the repository root.
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|scripts|test)\//;
const TEST_SECRETS = [accounts.terminalKey, ...accounts.players.map(({ password }) => password)];

const readOutputFile = (relativePath) => fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
const formatMegabytes = (byteCount) => `${(byteCount / 1_000_000).toFixed(2)} MB`;

function findProblems(platform, { bundle: bundlePath, assets }) {
  const bundle = readOutputFile(bundlePath);
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`));
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const assetBytes = assetPaths.reduce(
    (sum, assetPath) => sum + readOutputFile(assetPath).length,
    0,
  );
  console.log(
    `${platform}: bundle ${formatMegabytes(bundle.length)}, assets ${formatMegabytes(assetBytes)}`,
  );

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`);
  if (!sources.some((source) => /^\/?App\.js$/.test(source))) {
    problems.push('the source map does not list App.js, so its paths cannot be checked');
  }
  if (TEST_SECRETS.some((secret) => bundle.includes(secret))) {
    problems.push('the bundle contains a secret from dev/accounts.json');
  }
  if (platform === 'android' && assetBytes > MAX_ANDROID_ASSET_BYTES) {
    problems.push(`assets exceed ${formatMegabytes(MAX_ANDROID_ASSET_BYTES)}`);
  }
  return problems.map((problem) => `${platform}: ${problem}`);
}

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
const problems = ['android', 'ios'].flatMap((platform) =>
  findProblems(platform, fileMetadata[platform]),
);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length === 0 ? 0 : 1;
