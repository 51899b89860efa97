import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** One line for each element on screen that breaks a rule. */
async function violationsOn(page, within) {
  const { violations } = await new AxeBuilder({ page })
    .include(within)
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA)
    // Every frame is our own, so axe needs no second page in which to gather their results.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** Looks again for a while, since a colour that is still fading in has too little contrast. */
export const expectAccessible = (page, screen, within = ':root') =>
  expect.poll(() => violationsOn(page, within), screen).toEqual([]);
