// The key that dev/browser/fontScale.js reads.
const FONT_SCALE_KEY = 'fantail.dev.fontScale';

export const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);

/** Gives the app's layout code `FONT_SCALE`, from the next page load. */
export function installFontScale(page) {
  return page.addInitScript(
    (entry) => localStorage.setItem(...entry),
    [FONT_SCALE_KEY, FONT_SCALE],
  );
}

/** Enlarges the page's text by `FONT_SCALE` as a phone does, within each element's own limit. */
export function scaleText(page) {
  return page.evaluate((fontScale) => {
    // react-native-web drops the scaling props, so they are read from the element's component.
    function getScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = element[fiberKey]?.return;
      while (fiber && typeof fiber.type !== 'string') {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
        fiber = fiber.return;
      }
      return 1;
    }

    for (const element of document.querySelectorAll(':is([dir], span):not([data-scaled])')) {
      const scale = getScale(element);
      if (scale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.dataset.scaled = 'true';
    }
  }, FONT_SCALE);
}
