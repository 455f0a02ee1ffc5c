import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { useTutorials } from '..';
import { http } from '../../../lib/api';
import { queryClient } from '../../../lib/queries';
import { mainArea } from '../../keyValue';
import stored from '../__fixtures__/stored-v1.json';

const [lesson] = stored.data;

/** What a new start paints first, and what it ends with once `data` is answered. */
async function start(data) {
  http.defaults.adapter = async (config) => ({ status: 200, data, config });
  queryClient.clear();
  const { result, unmount } = renderHook(() => ({ ...useTutorials() }), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />
  });
  const painted = result.current.data;
  await waitFor(() => expect(result.current.isFetching).toBe(false), {
    timeout: 30_000
  });
  unmount();
  return { painted, ...result.current };
}

beforeEach(() => mainArea().set('tutorials', JSON.stringify(stored)));
afterAll(() => queryClient.clear());

test('a stored list of version 1 is painted, then replaced by the answer', async () => {
  expect(await start([lesson])).toMatchObject({
    painted: stored.data,
    data: [lesson]
  });
  expect((await start([])).painted).toEqual([lesson]);
});

test('a tutorial that cannot be read hides no other', async () => {
  const { data } = await start([null, { ...lesson, kind: 'quiz' }, lesson]);
  expect(data).toEqual([lesson]);
});

test('an answer that is no list fails, and keeps the stored one', async () => {
  expect(await start('<html>Sign in to the Wi-Fi</html>')).toMatchObject({
    isError: true,
    data: stored.data
  });
});
