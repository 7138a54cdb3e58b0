import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const ANIMATION_DURATION_MS = 350;

const ALL_VARIANTS = [
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
];
const DEFAULT_VARIANT = ALL_VARIANTS[3];

/** Spanish has the longer texts, so only it is also captured with a larger system font. */
const VARIANTS_BY_LANGUAGE = {
  en: ALL_VARIANTS,
  es: [...ALL_VARIANTS, { colorScheme: 'light', width: 360, height: 740, fontScale: 1.3 }],
};

/** The two variants that axe checks. `SCREENSHOTS=quick` captures only these. */
const AUDITED_VARIANTS = { en: DEFAULT_VARIANT, es: ALL_VARIANTS[0] };

/** A browser has no system font size, so this zooms the elements of `Text` and `TextInput`. */
function applyFontScale(page, fontScale) {
  return page.evaluate((zoom) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(`[dir="auto"] { zoom: ${zoom} }`);
    document.adoptedStyleSheets = [styleSheet];
  }, fontScale);
}

async function applyVariant(page, { colorScheme, width, height, fontScale = 1 }) {
  await applyFontScale(page, fontScale);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[data-stand-in]')
    // A phone scrolls by touch and by screen reader gestures, without a tab stop.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/** Writes the current screen to build/screenshots in each theme and width, and audits it with axe. */
export async function captureScreen(page, screenName, language) {
  const auditedVariant = AUDITED_VARIANTS[language];
  const isQuickRun = process.env.SCREENSHOTS === 'quick';
  for (const variant of isQuickRun ? [auditedVariant] : VARIANTS_BY_LANGUAGE[language]) {
    const sizeName = variant.fontScale ? 'large-text' : variant.width;
    const fileName = `${screenName}.${language}.${variant.colorScheme}.${sizeName}.png`;
    await applyVariant(page, variant);
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: `build/screenshots/${fileName}`,
      style: '[data-stand-in] { display: none }',
    });
    if (variant === auditedVariant) {
      expect.soft(await listSeriousViolations(page), fileName).toEqual([]);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
