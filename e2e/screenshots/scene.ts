import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { API_URL } from '../support/environment';

/** Drives the app through related states, and calls `capture` in each. */
export type Scene = (app: AppDriver, capture: (name: string) => Promise<void>) => Promise<void>;

export async function failRequests(page: Page, path: string): Promise<void> {
  await page.route(API_URL + path, (route) => route.abort());
}

export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(API_URL + path, () => undefined);
}

export async function editResponses<Body>(
  page: Page,
  path: string,
  edit: (body: Body) => Body,
): Promise<void> {
  await page.route(API_URL + path, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: edit(await response.json()) });
  });
}

export async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, distance);
}

export async function advanceDays(page: Page, dayCount: number): Promise<void> {
  await page.clock.setSystemTime(Date.now() + dayCount * 24 * 60 * 60_000);
}
