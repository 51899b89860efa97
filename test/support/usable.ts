import { expectAccessible } from './axe';
import { expect, PHONE } from './fixtures';

/** What lies behind a dialog, or around an editor's open card, is checked as a screen of its own. */
const FOREGROUNDS = ['[aria-modal]', 'article[data-open]', ':root'];

async function foregroundOf(page) {
  for (const selector of FOREGROUNDS) if (await page.locator(selector).count()) return selector;
}

/** A list hides what overflows it, so its rows are measured too. */
const tooWide = (page) =>
  page
    .locator([...FOREGROUNDS, 'main li'].join())
    .evaluateAll((boxes) =>
      boxes
        .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth + 1)
        .map(
          ({ tagName, scrollWidth, innerText }) =>
            `${tagName} is ${scrollWidth} wide: ${innerText.slice(0, 40)}`,
        ),
    );

/** The console's screen breaks no rule of axe's, and fits a phone without scrolling sideways. */
export async function expectUsable(page, screen) {
  await expectAccessible(page, screen, await foregroundOf(page));
  const size = page.viewportSize();
  await page.setViewportSize(PHONE.viewport);
  await expect.poll(() => tooWide(page), `${screen}, on a phone`).toEqual([]);
  await page.setViewportSize(size);
}
