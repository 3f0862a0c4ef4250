import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { API_URL } from './environment';

export { expect };

// Chromium logs every 4xx and failed request, which tests cause on purpose. The others come from
// React Native Web's handling of props that are valid on a phone.
const IGNORED_MESSAGES =
  /Failed to load resource|props\.pointerEvents is deprecated|Blocked aria-hidden|Reduced motion setting/;

/** `test` that fails on a console error or warning, or an uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, use) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      const isProblem =
        ['error', 'warning'].includes(message.type()) && !IGNORED_MESSAGES.test(message.text());
      if (isProblem) messages.push(message.text().slice(0, 500));
    });
    // Metro's sockets would reload the page when a file is saved during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await use(page);
    expect(messages).toEqual([]);
  },
});

/** Opens the app's browser preview at `path`, signed in as `owner` when one is given. */
export async function openApp(
  page: Page,
  owner?,
  path = '/',
  extraStorage: Record<string, string> = {},
): Promise<void> {
  const storage: Record<string, string> = { 'dev.apiUrl': API_URL, ...extraStorage };
  if (owner) {
    const { accessToken, refreshToken } = owner;
    const user = await owner.api.get('/me');
    const queryKey = [{ _id: 'getMe', baseURL: API_URL }];
    const query = {
      queryKey,
      queryHash: JSON.stringify(queryKey),
      state: {
        data: user,
        dataUpdatedAt: Date.now(),
        status: 'success',
        fetchStatus: 'idle',
        dataUpdateCount: 1,
        errorUpdateCount: 0,
        fetchFailureCount: 0,
      },
    };
    storage['signed-in'] = 'true';
    storage['dev.secure.tokens'] = JSON.stringify({ accessToken, refreshToken });
    // A signed-in phone has its user cached, which lets a link open its screen directly.
    storage['query-cache'] = JSON.stringify({
      buster: '1.0.0',
      timestamp: Date.now(),
      clientState: { mutations: [], queries: [query] },
    });
  }
  // A static page of the same origin sets the storage before the app first loads.
  await page.goto('/session-return.html');
  await page.evaluate((entries) => {
    localStorage.clear();
    for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
  }, storage);
  await page.goto(path);
}

/** Presses the visible button with this name. Screens lower in the stack stay in the page. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function expectNoAxeViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' ')}`),
  ).toEqual([]);
}
