import type {Phone} from './phone';

export const LARGE_TEXT = 1.5;

/**
 * Scales text as a phone's font size setting does; 1 puts it back. A browser has no such setting,
 * so `fontScale` and each text's cap are reached through React's tree.
 */
export const scaleText = ({page}: Phone, scale: number) =>
  page.evaluate(async factor => {
    const TEXTS = '[dir=auto], [dir=auto] span, input, textarea';
    const texts = () => [...document.querySelectorAll<HTMLElement>(TEXTS)];

    function* fibersAbove(element: any) {
      const key = Object.keys(element).find(name => name.startsWith('__reactFiber'));
      for (let fiber = key && element[key]; fiber; fiber = fiber.return) yield fiber;
    }

    function findDimensionsReader() {
      for (const element of texts())
        for (const fiber of fibersAbove(element))
          for (let hook = fiber.memoizedState; hook; hook = hook.next)
            if (hook.queue?.value?.fontScale) return hook.queue.getSnapshot;
    }

    function capOf(element: HTMLElement): number {
      for (const {memoizedProps: props} of fibersAbove(element)) {
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    for (const {style, dataset} of texts()) {
      if (dataset.sizes) [style.fontSize, style.lineHeight] = dataset.sizes.split('|');
      delete dataset.sizes;
    }

    // A resize makes new dimensions, which React reads only once this task has ended.
    const readDimensions = findDimensionsReader();
    if (readDimensions) {
      visualViewport!.dispatchEvent(new Event('resize'));
      readDimensions().fontScale = factor;
      await new Promise(requestAnimationFrame);
    }
    if (factor === 1) return;

    const measured = texts().map(element => {
      const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
      const by = /icon/i.test(fontFamily) ? 1 : Math.min(factor, capOf(element));
      return {element, fontSize, lineHeight, by};
    });
    for (const {element, fontSize, lineHeight, by} of measured) {
      const {style, dataset} = element;
      dataset.sizes = `${style.fontSize}|${style.lineHeight}`;
      style.fontSize = `calc(${fontSize} * ${by})`;
      style.lineHeight = `calc(${lineHeight} * ${by})`;
    }
  }, scale);
