import type { QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import {
  buildFavouritesQuery,
  dequeueChanges,
  getPendingChanges,
  type PendingChange,
} from '@/entities/favourite';
import { getSession } from '@/entities/session';
import {
  addFavourite,
  deleteFavourite,
  describeFailure,
  type FailureCode,
  getFailureCode,
} from '@/shared/api';
import { showToast } from '@/shared/ui';

/** Sending the change again would get the same answer. */
const REFUSAL_CODES: FailureCode[] = [
  'favourite_limit_reached',
  'not_found',
  'invalid_input',
  'malformed_input',
];

interface FlushContext {
  queryClient: QueryClient;
  userId: string;
  signal: AbortSignal;
}

/** Call it before each request, which carries the token of whoever is signed in by then. */
function assertActive({ userId, signal }: FlushContext): void {
  if (signal.aborted || getSession()?.user.id !== userId) {
    throw new Error(`flush for user ${userId} was cancelled`);
  }
}

async function sendChange(change: PendingChange, context: FlushContext): Promise<void> {
  assertActive(context);
  const { type, listing, changedAt } = change;
  const sendWrite = type === 'add' ? addFavourite : deleteFavourite;
  try {
    await sendWrite(listing.id, { changedAt }, { signal: context.signal });
  } catch (error) {
    if (!REFUSAL_CODES.includes(getFailureCode(error))) throw error;
    dequeueChanges(context.userId, [change]);
    showToast({
      icon: 'alert-outline',
      title: describeFailure(error),
      message: t(`favourites.refused.${type}`, { name: listing.name }),
    });
  }
}

async function reloadFavourites(context: FlushContext): Promise<void> {
  const query = buildFavouritesQuery(context.userId);
  // A request that is already running may predate the changes.
  await context.queryClient.cancelQueries({ queryKey: query.queryKey });
  assertActive(context);
  await context.queryClient.fetchQuery({ ...query, staleTime: 0 });
}

/**
 * Sends the queue until it is empty. A change leaves the queue only once the list reflects it, so
 * an interruption repeats a write, which is idempotent, and never loses one.
 */
export async function flushPendingFavourites(context: FlushContext): Promise<void> {
  let changes = getPendingChanges(context.userId);
  while (changes.length > 0) {
    // Deletions go first, because they lower the count that the server limits.
    const deletions = changes.filter((change) => change.type === 'delete');
    const additions = changes.filter((change) => change.type === 'add');
    for (const change of [...deletions, ...additions]) await sendChange(change, context);
    await reloadFavourites(context);
    dequeueChanges(context.userId, changes);
    changes = getPendingChanges(context.userId);
  }
}
