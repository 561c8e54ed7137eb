import * as z from 'zod/mini';
import { HealthSourceError } from '@/services/health/health-source-error';
import type { ApiClient, ApiRequest } from './api-client';

/** At 25 points a page, 27 sessions a day for 90 days. */
const MAX_PAGE_COUNT = 100;

/** Consecutive pages that are empty or repeat an earlier page. */
const MAX_STALLED_PAGE_COUNT = 12;

export type PagedRequest = ApiRequest & {
  itemsKey: 'dataPoints' | 'rollupDataPoints' | 'pairedDevices';
};

const envelopeSchema = z.looseObject({ nextPageToken: z.optional(z.string()) });

function createPagingError(request: PagedRequest, problem: string): HealthSourceError {
  return new HealthSourceError('malformed', `${request.path} returned ${problem}.`);
}

/** An empty result deletes stored records, so an unrecognized body must never read as one. */
function parsePage(body: unknown, request: PagedRequest) {
  const envelope = envelopeSchema.safeParse(body).data;
  if (!envelope || 'error' in envelope) throw createPagingError(request, 'an invalid envelope');
  const { nextPageToken, ...content } = envelope;
  const items = Object.keys(content).length === 0 ? [] : content[request.itemsKey];
  if (!Array.isArray(items)) throw createPagingError(request, `no ${request.itemsKey} array`);
  return { items: items as unknown[], nextPageToken };
}

function addPageToken<Request extends ApiRequest>(request: Request, pageToken: string): Request {
  return { ...request, params: { ...request.params, pageToken } };
}

/** Returns the unvalidated items of every page. A page can be empty and still have a successor. */
export async function fetchAllItems(
  apiClient: ApiClient,
  request: PagedRequest,
  signal: AbortSignal,
): Promise<unknown[]> {
  const seenTokens = new Set<string>();
  const seenFirstItems = new Set<string>();
  let allItems: unknown[] = [];
  let stalledPageCount = 0;
  let pageRequest = request;

  while (seenTokens.size < MAX_PAGE_COUNT && stalledPageCount < MAX_STALLED_PAGE_COUNT) {
    const body = await apiClient.fetchJson(pageRequest, signal);
    const { items, nextPageToken } = parsePage(body, request);
    allItems = allItems.concat(items);
    if (!nextPageToken) return allItems;
    if (seenTokens.has(nextPageToken)) throw createPagingError(request, 'a repeated nextPageToken');

    const firstItem = JSON.stringify(items.slice(0, 1));
    const isStalled = items.length === 0 || seenFirstItems.has(firstItem);
    stalledPageCount = isStalled ? stalledPageCount + 1 : 0;
    seenFirstItems.add(firstItem);
    seenTokens.add(nextPageToken);
    pageRequest = addPageToken(request, nextPageToken);
  }
  throw createPagingError(request, `${seenTokens.size} pages without a last page`);
}
