import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { FONT_SCALE, installFontScale, scaleText } from './fontScale';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const DIRECTORY_SUFFIX = FONT_SCALE === 1 ? '' : `-text${Math.round(FONT_SCALE * 100)}`;
const FAILING_IMPACTS = ['serious', 'critical'];

// The default viewport comes last, so that the test continues at that size.
const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/** Waits for transitions that end, and for the layout that follows them. */
function waitForLayout(page) {
  return page.evaluate(async () => {
    const waitForFrame = () => new Promise(requestAnimationFrame);
    await waitForFrame();
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
    // onLayout, the state update that it causes and the paint each take a frame.
    for (let frameCount = 0; frameCount < 4; frameCount += 1) await waitForFrame();
  });
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A phone scrolls by touch and by screen reader; this rule is about a desktop's Tab key.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Returns a function that writes screenshots/SIZE/NAME.png for each phone and runs axe. */
export async function createScreenCapture(page) {
  const devtools = await page.context().newCDPSession(page);
  if (FONT_SCALE !== 1) await installFontScale(page);

  return async function captureScreen(name) {
    for (const { width, height, insets } of PHONES) {
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({ width, height });
      await waitForLayout(page);
      if (FONT_SCALE !== 1) {
        await scaleText(page);
        await waitForLayout(page);
      }
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${width}x${height}${DIRECTORY_SUFFIX}`, `${name}.png`),
      });
    }
    expect.soft(await findSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
  };
}
