const CAPABILITIES_URL_PATTERN = '**/api/capabilities';

export function failRequests(page, urlPattern, code) {
  return page.route(urlPattern, route =>
    route.fulfill({status: 503, json: {code, message: code}}),
  );
}

/** Answers as a server on which the operator has configured no optional service. */
export function disableOptionalServices(page) {
  return page.route(CAPABILITIES_URL_PATTERN, route =>
    route.fulfill({
      json: {
        music: false,
        weather: false,
        languageModel: false,
        appleSignIn: false,
        googleSignIn: false,
        purchases: false,
      },
    }),
  );
}

/** Unlike `context.setOffline`, it lets the preview's own files load. */
export async function relaunchOffline(page) {
  await page.route('**/api/**', route => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', {value: false}),
  );
  await page.reload();
}
