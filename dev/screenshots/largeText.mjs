// A browser has no system text size, and React Native for Web ignores the props that limit it.
const FONT_SCALE = 2;
const SCRIPT_PATH_PATTERN = /\/_expo\/static\/js\/.*\.js$/;

/** Runs in the page. Scales each text as a phone does, up to its `maxFontSizeMultiplier`. */
function scaleTexts(fontScale) {
  function getTextProps(element) {
    const getInternal = (prefix) =>
      element[Object.keys(element).find((key) => key.startsWith(prefix))];
    // React alternates between two fibers, and the element points to either of them.
    const hostFiber = [getInternal('__reactFiber'), getInternal('__reactFiber')?.alternate].find(
      (fiber) => fiber?.memoizedProps === getInternal('__reactProps'),
    );
    for (let fiber = hostFiber?.return; fiber; fiber = fiber.return) {
      if (typeof fiber.type === 'string') break;
      if (/^Text(Input)?$/.test(fiber.type?.displayName)) return fiber.memoizedProps;
    }
    return null;
  }

  function scaleText(element) {
    const props = getTextProps(element);
    if (!props) return;
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity, style } = props;
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = Object.assign({}, ...[style].flat(Infinity));
    if (fontSize) element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }

  const observer = new MutationObserver(() => {
    document.querySelectorAll('[dir], [dir] span, input').forEach(scaleText);
    observer.takeRecords();
  });
  observer.observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
}

/** Gives the app a system text size of 200% from its next start. */
export async function emulateLargeText({ page }) {
  await page.addInitScript(scaleTexts, FONT_SCALE);
  await page.route(SCRIPT_PATH_PATTERN, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/\bfontScale:1\b/g, `fontScale:${FONT_SCALE}`);
    await route.fulfill({ response, body });
  });
}
