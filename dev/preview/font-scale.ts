import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

/** react-native-web drops the font scaling props, so they are read from the element's React fiber. */
function getTextProps(element: HTMLElement): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  const props = {};
  while (fiber && !(fiber.stateNode instanceof Element)) {
    Object.assign(props, fiber.memoizedProps);
    fiber = fiber.return;
  }
  return props;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const { allowFontScaling = true, maxFontSizeMultiplier } = getTextProps(element);
  if (allowFontScaling) {
    const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

function shrinkTextToFit(element: HTMLElement): void {
  if (getTextProps(element).adjustsFontSizeToFit) {
    let fontSize = parseFloat(element.style.fontSize);
    while (element.scrollWidth > element.clientWidth && fontSize > 1) {
      element.style.fontSize = `${--fontSize}px`;
    }
  }
}

/** Scales all text as a phone's large-text setting does. A browser has no such setting. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].filter(
      element => !scaledElements.has(element),
    );
    // Nested text comes first, so that an inherited size is not scaled twice.
    for (const element of elements.reverse()) {
      scaledElements.add(element);
      scaleText(element, fontScale);
    }
    elements.forEach(shrinkTextToFit);
  }).observe(document.body, { childList: true, subtree: true });
}
