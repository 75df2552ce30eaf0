import type {Phone} from '../browser/support/phone';

/** Scales all text but icons, as a phone's font size setting does. 1 puts it back. */
export const scaleText = ({page}: Phone, scale: number) =>
  page.evaluate(factor => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')]
      .map(element => ({element, ...pick(getComputedStyle(element))}))
      .filter(({fontFamily}) => !/icon/i.test(fontFamily));
    function pick({fontFamily, fontSize, lineHeight}: CSSStyleDeclaration) {
      return {fontFamily, fontSize, lineHeight};
    }
    for (const {element, fontSize, lineHeight} of texts) {
      const {style, dataset} = element;
      if (factor === 1) {
        if (dataset.sizes) [style.fontSize, style.lineHeight] = dataset.sizes.split('|');
        continue;
      }
      dataset.sizes = `${style.fontSize}|${style.lineHeight}`;
      style.fontSize = `calc(${fontSize} * ${factor})`;
      style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }, scale);
