import { DATA_TYPES } from '@/domain/data-types';
import { createHarness, readBody } from './support/harness';
import { createHrvPoint, POINT_BUILDERS } from './support/points';
import { createErrorResponse, createJsonResponse, createPage } from './support/responses';

test.each(DATA_TYPES)('case 23: %s follows an empty page that carries a token', async (type) => {
  const pages = [
    { nextPageToken: 'a+b/c=' },
    { ...createPage(type, [POINT_BUILDERS[type]('2027-01-07')]), nextPageToken: 'third' },
    { ...createPage(type, [POINT_BUILDERS[type]('2027-01-05')]), nextPageToken: '' },
  ];
  const { fetchRange, apiRequests } = createHarness({
    handleApi: () => createJsonResponse(pages.shift()),
  });
  expect((await fetchRange(type)).records).toHaveLength(2);
  const [firstParams, ...laterParams] = apiRequests.map(({ body, query }) => body ?? query);
  expect(laterParams).toEqual([
    { ...firstParams, pageToken: 'a+b/c=' },
    { ...firstParams, pageToken: 'third' },
  ]);
});

test('a failure on page 2 rejects the whole read', async () => {
  const responses = [
    createJsonResponse({ dataPoints: [createHrvPoint(40)], nextPageToken: 'next' }),
    createErrorResponse(500),
  ];
  const { fetchRange } = createHarness({ handleApi: () => responses.shift() });
  await expect(fetchRange('hrvMs')).rejects.toMatchObject({ kind: 'unavailable' });
});

test.each([
  ['a repeated token', 2, () => ({ nextPageToken: 'same' })],
  ['a token cycle', 3, (index) => ({ nextPageToken: `page-${index % 2}` })],
  ['endless empty pages', 12, () => ({})],
  ['endless copies of a page', 13, () => ({ dataPoints: [createHrvPoint(40)] })],
  ['endless distinct pages', 100, (index) => ({ dataPoints: [createHrvPoint(index)] })],
])('rejects %s after %d requests', async (_, expectedCount, createBody) => {
  const { fetchRange, apiRequests } = createHarness({
    handleApi() {
      const index = apiRequests.length;
      return createJsonResponse({ nextPageToken: `page-${index}`, ...createBody(index) });
    },
  });
  await expect(fetchRange('hrvMs')).rejects.toMatchObject({ kind: 'malformed' });
  expect(apiRequests).toHaveLength(expectedCount);
});

test.each(['{}', '{"dataPoints":[]}', '{"nextPageToken":""}', '{"dataPoints":[],"newField":1}'])(
  '%s is no data',
  async (json) => {
    expect(await readBody('sleep', JSON.parse(json))).toMatchObject({
      records: [],
      rejectedCount: 0,
    });
  },
);

test.each([
  'null',
  '[]',
  '"ok"',
  '{"dataPoints":null}',
  '{"dataPoints":{}}',
  '{"dataPoints":[],"error":{"code":500}}',
  '{"dataPoints":[],"nextPageToken":7}',
  '{"rollupDataPoints":[]}',
  '{"points":[],"nextPageToken":""}',
])('%s is malformed', async (json) => {
  await expect(readBody('sleep', JSON.parse(json))).rejects.toMatchObject({ kind: 'malformed' });
});
