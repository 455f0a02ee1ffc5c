import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { listing } from '../../../../../../tools/fixturePacks';
import { http } from '../../../lib/api';
import { queryClient } from '../../../lib/queries';
import { mainArea } from '../../keyValue';
import storedValues from '../__fixtures__/stored-v1.json';
import { useCatalogue } from '../catalogue';

const shift = listing('Night Shift');
const cached = storedValues.packs.data;

let sentEtags;

function answer(status, body, etag = 'W/"2"') {
  http.defaults.adapter = async (config) => {
    sentEtags.push(config.headers.get('If-None-Match'));
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, data, headers: { etag }, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError('Refused', undefined, config, undefined, response);
  };
}

/** What a new start paints first, and what it ends with. */
async function start() {
  queryClient.clear();
  const { result, unmount } = renderHook(() => ({ ...useCatalogue() }), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />
  });
  const painted = result.current.data;
  await waitFor(() => expect(result.current.isFetching).toBe(false), {
    timeout: 30_000
  });
  unmount();
  return {
    painted,
    packs: result.current.data,
    isError: result.current.isError
  };
}

beforeEach(() => {
  sentEtags = [];
  mainArea().set('packs', JSON.stringify(storedValues.packs));
});

afterAll(() => queryClient.clear());

test('a stored list of version 1 is painted, then replaced by the answer', async () => {
  answer(200, [shift]);
  expect(await start()).toMatchObject({
    painted: cached.packs,
    packs: [shift]
  });
  expect((await start()).painted).toEqual([shift]);
  expect(sentEtags).toEqual([cached.etag, 'W/"2"']);
});

test('an unchanged list is kept, and not stored again', async () => {
  const write = jest.spyOn(mainArea(), 'set');
  answer(304, '');
  expect(await start()).toMatchObject({ packs: cached.packs, isError: false });
  expect(write).not.toHaveBeenCalled();
});

test('malformed, unknown and repeated packs never hide the others', async () => {
  const elsewhere = listing('Elsewhere', {
    archiveUrl: '//host.invalid/a.zip'
  });
  answer(200, [
    null,
    { id: 7 },
    listing('Polka', { genre: 'polka' }),
    elsewhere,
    shift,
    shift
  ]);
  expect((await start()).packs).toEqual([shift]);
  await start();
  expect(sentEtags[1]).toBeFalsy();
});

test.each([
  [500, { code: 'internal' }],
  [200, '<html>Sign in to the Wi-Fi</html>'],
  [200, { packs: [] }]
])('a %i with %j fails and keeps the stored list', async (status, body) => {
  answer(status, body);
  expect(await start()).toMatchObject({ packs: cached.packs, isError: true });
});

test.each([
  '{"v":1,"data":{"packs":[{',
  '{"v":1,"data":{"etag":"1","packs":[7]}}'
])(
  'the damaged cache %s is dropped and fetched again in full',
  async (text) => {
    mainArea().set('packs', text);
    answer(200, [shift]);
    expect(await start()).toMatchObject({ painted: undefined, packs: [shift] });
    expect(sentEtags[0]).toBeFalsy();
  }
);
