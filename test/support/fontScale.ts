/** react-native-web reports a constant font scale. This makes the bundle read it from `globalThis.fontScale`. */
export async function installFontScale(context) {
  await context.route(/\/index[^/]*\.(js|bundle)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale: ?1\b/g, 'fontScale:globalThis.fontScale??=1');
    await route.fulfill({ response, body });
  });
}

/** Runs in the page. The scaling props do not reach the DOM, so they are read from React's tree. */
function scaleText(fontScale) {
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier >= 1) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  // A filled animation overrides a style without changing the attribute that React owns.
  for (const animation of document.getAnimations()) if (animation.id === 'fontScale') animation.cancel();
  const overrides = [...document.querySelectorAll('[dir=auto], [dir=auto] span')].map((element) => {
    const scale = Math.min(fontScale, findMaxScale(element));
    const scaleLength = (length) => (length === 'normal' ? length : `${parseFloat(length) * scale}px`);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [element, { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }];
  });
  for (const [element, style] of overrides) element.animate(style, { id: 'fontScale', fill: 'forwards' });
}

export function waitForLayout(page) {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) await new Promise(requestAnimationFrame);
  });
}

/** Scales the text that is on screen now, as a phone's text size setting would. Needs `installFontScale`. */
export async function setFontScale(page, fontScale) {
  await page.evaluate((scale) => {
    if (!globalThis.fontScale)
      throw new Error('The bundle does not read fontScale: call installFontScale first');
    globalThis.fontScale = scale;
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  await waitForLayout(page);
  await page.evaluate(scaleText, fontScale);
  await waitForLayout(page);
}
