import type { Page } from 'playwright-core';

/** The screen's title, then those of the sheets and dialogs over it. */
export const titlesOn = (page: Page): Promise<string> =>
  page.evaluate(() =>
    [...document.querySelectorAll('[role=main], [aria-modal]')]
      .filter((part) => part.checkVisibility())
      .map((part) => part.querySelector('[role=heading]')?.textContent)
      .join(' > '),
  );
