import type {Page, Route} from 'playwright-core';

const API_PREFIX = '/api';

/** Restarts the preview on its HTTP `ShareApi`, and passes each request to `handleRequest` with its backend path. */
export async function routeApiRequests(
  page: Page,
  handleRequest: (route: Route, backendPath: string) => Promise<void>,
): Promise<void> {
  await page.route('**/preview-config.json', route =>
    route.fulfill({json: {hasBackend: true}}),
  );
  await page.route(`**${API_PREFIX}/**`, route => {
    const {pathname, search} = new URL(route.request().url());
    return handleRequest(route, pathname.slice(API_PREFIX.length) + search);
  });
  await page.reload();
}
