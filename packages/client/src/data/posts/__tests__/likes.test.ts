import fc from 'fast-check';

import { toggleLike, useLike } from '../likes';
import { usePosts } from '../lists';
import { after, LIKED_POST, mount, POST, signInAs, waiting } from './phone';

jest.mock('../../../audio', () => ({}));
jest.useFakeTimers();

const likeOf = (likedByMe) => ({
  likedByMe,
  likeCount: POST.likeCount + Number(likedByMe)
});
const tap = () => void toggleLike(POST).catch(() => undefined);

beforeEach(() => signInAs('ben'));

test('however taps, answers and failures interleave, each tap shows at once and the backend ends up agreeing', async () => {
  const steps = fc.array(fc.constantFrom('tap', 'tap', 'answer', 'refuse'), {
    maxLength: 14,
    size: 'max'
  });
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      signInAs('ben');
      const { result, unmount } = mount(() => useLike(POST));
      let [onServer, expected] = [false, false];
      const STEPS = {
        tap() {
          expected = !expected;
          tap();
        },
        answer() {
          const request = waiting.shift();
          if (request) onServer = request.method === 'post';
          request?.answer(likeOf(onServer));
        },
        refuse() {
          waiting.shift()?.refuse();
          expected = onServer;
        }
      };
      for (const step of [...script, 'answer', 'answer']) {
        await after(STEPS[step]);
        expect(result.current).toEqual(likeOf(expected));
        expect(waiting.length).toBeLessThanOrEqual(1);
      }
      expect({ onServer, waiting }).toEqual({
        onServer: expected,
        waiting: []
      });
      unmount();
    })
  );
}, 60_000);

test('a page that was asked for before a like does not undo it', async () => {
  const { result } = mount(() => usePosts('latest') && useLike(POST));
  await after(tap);
  const [page, like] = waiting;
  await after(() => like.answer(likeOf(true)));
  await after(() => page.answer({ posts: [POST], nextPage: null }));
  expect(result.current).toEqual(likeOf(true));
});

test('a later page’s count replaces the one that an earlier list holds', async () => {
  const { result } = mount(() => usePosts('top') && useLike(POST));
  const posts = [{ ...LIKED_POST, likeCount: 9 }];
  await after(() => undefined);
  await after(() => waiting[0].answer({ posts, nextPage: null }));
  expect(result.current).toEqual({ likeCount: 9, likedByMe: true });
});

test('taps that are under way neither show to the next account nor go out in its name', async () => {
  const { result } = mount(() => useLike(POST));
  await after(() => [tap(), tap(), tap(), tap()]);
  const [like] = waiting;
  await after(() => signInAs('cat'));
  await after(() => like.answer(likeOf(true)));
  expect(result.current).toEqual(likeOf(false));
  expect(waiting).toEqual([]);
});
