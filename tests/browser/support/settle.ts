import type {Page} from '@playwright/test';

/** Waits until fonts are in, what follows the first frame is drawn, and fades and slides are over. */
export const settle = ({page}: {page: Page}) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)));
    await new Promise(done => requestIdleCallback(done, {timeout: 2000}));
    const ending = document
      .getAnimations()
      .filter(animation => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map(animation => animation.finished));
    // A toast fades in by script, which is not among those animations.
    const isToastFaint = () =>
      [...document.querySelectorAll('[data-testid=toastAnimatedContainer]:has(*)')].some(
        toast => getComputedStyle(toast).opacity !== '1',
      );
    while (isToastFaint()) await new Promise(requestAnimationFrame);
  });
