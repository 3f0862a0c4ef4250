import type { Page } from '@playwright/test';
import { API_URL } from './environment';

/** Edits the server's JSON for `path`, for a state that needs staff or a moved clock. */
export async function editResponse(page: Page, path: string, editBody): Promise<void> {
  await page.route(API_URL + path, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    editBody(json);
    await route.fulfill({ response, json });
  });
}

export async function withholdResponse(page: Page, path: string): Promise<void> {
  await page.route(API_URL + path, () => undefined);
}

export async function respondWithServerError(page: Page, path: string): Promise<void> {
  await page.route(API_URL + path, (route) => route.fulfill({ status: 500 }));
}
