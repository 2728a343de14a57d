import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';

import type { TestUser } from './accounts';
import { API_URL } from './addresses';

export function buildRadiusArea(label: string, centre: number[], radiusKm: number) {
  return { type: 'radius', label, centre, radiusKm };
}

export async function createOrder(request: APIRequestContext, { headers }: TestUser, order = {}) {
  const data = { name: 'Hallen', category: 'property', filters: {}, radar: false, ...order };
  await expect(await request.post(`${API_URL}/orders`, { headers, data })).toBeOK();
}

export async function listOrders(request: APIRequestContext, { headers }: TestUser) {
  return (await (await request.get(`${API_URL}/orders`, { headers })).json()).items;
}

/** Adds `listings` to the catalogue, runs `runSteps`, and withdraws them again. */
export async function runWithListings(
  request: APIRequestContext,
  listings: object[],
  runSteps: () => Promise<void>,
) {
  const rows = listings.map((listing) => ({ id: randomUUID(), ...listing }));
  async function importRows(status: string) {
    for (const row of rows) {
      const data = { ...row, status };
      await expect(await request.post(`${API_URL}/dev/listings`, { data })).toBeOK();
    }
  }
  await importRows('active');
  await runSteps().finally(() => importRows('withdrawn'));
}
