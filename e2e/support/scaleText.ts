/** Runs in the page. Enlarges text as the phone's text size does, which a browser cannot emulate. */
export function scaleText(textScale) {
  // react-native-web drops the scaling props, so they are read from the element's React owner.
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return textScale;
  }

  const elements = [...document.querySelectorAll('[dir="auto"]:not([data-scaled])')];
  const computedSizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of computedSizes) {
    const scale = Math.min(textScale, getMaxScale(element));
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
