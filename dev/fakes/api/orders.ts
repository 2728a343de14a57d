import {
  http,
  HttpResponse,
  type HttpResponseResolver,
  type PathParams,
  type RequestHandler,
  type StrictRequest,
} from 'msw';

import { MAX_ORDER_COUNT, MAX_RADAR_ORDER_COUNT } from '@/entities/search-order';
import type {
  OpenedSearchOrder,
  SearchOrder,
  SearchOrderInput,
  SearchOrderList,
} from '@/shared/api';

import { buildListingPage } from './listings';
import { API_URL, respondWithError } from './responses';
import { requireUser } from './sessions';

interface StoredOrder extends SearchOrderInput {
  id: string;
  userId: string;
  newListingIds: string[];
}

/** The search orders of the in-memory API, oldest first. A test can change them directly. */
export const ordersById = new Map<string, StoredOrder>();

function findOrders(userId: string): StoredOrder[] {
  return [...ordersById.values()].filter((order) => order.userId === userId);
}

function convertToResponse(order: StoredOrder): SearchOrder {
  const { id, name, category, area, q, filters, radar, newListingIds } = order;
  return {
    id,
    name,
    category,
    filters,
    radar,
    area: area ?? null,
    q: q ?? null,
    totalCount: buildListingPage({ categories: [category], area, q }).totalCount,
    newCount: newListingIds.length,
    lastRunAt: '2027-01-07T10:00:00Z',
  };
}

function saveOrder(userId: string, id: string, input: SearchOrderInput): Response {
  const otherOrders = findOrders(userId).filter((order) => order.id !== id);
  if (otherOrders.length >= MAX_ORDER_COUNT) return respondWithError(409, 'order_limit_reached');
  if (input.radar && otherOrders.filter(({ radar }) => radar).length >= MAX_RADAR_ORDER_COUNT) {
    return respondWithError(409, 'radar_limit_reached');
  }
  const order = { ...input, id, userId, newListingIds: [] };
  ordersById.set(id, order);
  return HttpResponse.json(convertToResponse(order));
}

/** Answers 404 unless the path names an order of the user, and otherwise passes it to `resolve`. */
function requireOrder(
  resolve: (
    order: StoredOrder,
    request: StrictRequest<SearchOrderInput>,
  ) => Response | Promise<Response>,
): HttpResponseResolver<PathParams, SearchOrderInput> {
  return requireUser<SearchOrderInput>((user, { params, request }) => {
    const order = findOrders(user.id).find(({ id }) => id === params.id);
    return order ? resolve(order, request) : respondWithError(404, 'not_found');
  });
}

export function createOrderHandlers(): RequestHandler[] {
  ordersById.clear();
  return [
    http.get(
      `${API_URL}/orders`,
      requireUser((user) =>
        HttpResponse.json<SearchOrderList>({
          items: findOrders(user.id).reverse().map(convertToResponse),
        }),
      ),
    ),
    http.post(
      `${API_URL}/orders`,
      requireUser<SearchOrderInput>(async (user, { request, requestId }) => {
        const input = await request.json();
        return saveOrder(user.id, input.id ?? requestId, input);
      }),
    ),
    http.put(
      `${API_URL}/orders/:id`,
      requireOrder(async ({ userId, id }, request) => saveOrder(userId, id, await request.json())),
    ),
    http.delete(
      `${API_URL}/orders/:id`,
      requireOrder(({ id }) => {
        ordersById.delete(id);
        return new HttpResponse(null, { status: 204 });
      }),
    ),
    http.post(
      `${API_URL}/orders/:id/open`,
      requireOrder((order) => {
        const { newListingIds } = order;
        order.newListingIds = [];
        return HttpResponse.json<OpenedSearchOrder>({
          order: convertToResponse(order),
          newListingIds,
        });
      }),
    ),
    http.put(
      `${API_URL}/account/push-token`,
      requireUser(() => new HttpResponse(null, { status: 204 })),
    ),
  ];
}
