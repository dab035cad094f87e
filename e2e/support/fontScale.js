/** Emulates a phone's font scale in Chromium. react-native-web has no such setting. */

const DIMENSIONS_FONT_SCALE = /fontScale:1\b(?!\.)/g;

/** Runs in the page. Scales each Text and TextInput as React Native would, and nothing else. */
function scaleTextElements(fontScale) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[data-font-scaled] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`);
  document.adoptedStyleSheets = [sheet];

  /** The props of the components that render `element`, innermost first. The DOM holds none of them. */
  function listTextProps(element) {
    const key = Object.keys(element).find((name) =>
      name.startsWith('__reactFiber$')
    );
    const propsList = [];
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      if (['Text', 'TextInput'].includes(fiber.type?.displayName)) {
        propsList.push(fiber.memoizedProps);
      }
    }
    return propsList;
  }

  /** A nested Text inherits both props. */
  function getMultiplier(element) {
    const propsList = listTextProps(element);
    const findProp = (name) =>
      propsList.find((props) => props[name] !== undefined)?.[name];
    return findProp('allowFontScaling') === false
      ? 1
      : Math.min(fontScale, findProp('maxFontSizeMultiplier') || Infinity);
  }

  function getScaledSizes(element) {
    const multiplier = getMultiplier(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const [scaledFontSize, scaledLineHeight] = [fontSize, lineHeight].map(
      (size) =>
        size === 'normal' ? size : `${parseFloat(size) * multiplier}px`
    );
    return { element, scaledFontSize, scaledLineHeight };
  }

  const observer = new MutationObserver(() => {
    const elements = document.querySelectorAll(
      '#root :is([dir="auto"], [dir="auto"] span, input, textarea)'
    );
    sheet.disabled = true;
    const sizes = [...elements].map(getScaledSizes);
    sheet.disabled = false;
    for (const { element, scaledFontSize, scaledLineHeight } of sizes) {
      element.dataset.fontScaled = '';
      element.style.setProperty('--font-size', scaledFontSize);
      element.style.setProperty('--line-height', scaledLineHeight);
    }
    observer.takeRecords();
  });
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}

/** Applies `fontScale` to the text of every page of `context`, and to `useWindowDimensions`. */
async function emulateFontScale(context, fontScale) {
  await context.addInitScript(scaleTextElements, fontScale);
  await context.route('**/app/assets/index-*.js', async (route) => {
    const response = await route.fetch();
    const script = await response.text();
    const body = script.replace(
      DIMENSIONS_FONT_SCALE,
      `fontScale:${fontScale}`
    );
    if (body === script) {
      throw new Error(`${DIMENSIONS_FONT_SCALE} is not in ${response.url()}`);
    }
    await route.fulfill({ response, body });
  });
}

module.exports = { emulateFontScale };
