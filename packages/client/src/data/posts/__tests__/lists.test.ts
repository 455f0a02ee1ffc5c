import { queryClient } from '../../../lib/queries';
import { mainArea } from '../../keyValue';
import {
  addRecording,
  findRecording,
  updateRecording
} from '../../takes/recordings';
import takes from '../../takes/__fixtures__/stored-v1.json';
import storedValues from '../__fixtures__/stored-v1.json';
import { blockUser, deletePost } from '../changes';
import { usePosts } from '../lists';
import { after, LIKED_POST, mount, POST, signInAs, waiting } from './phone';

jest.mock('../../../audio', () => ({}));
jest.useFakeTimers();

const store = (text = JSON.stringify(storedValues.feeds)) =>
  mainArea().set('feeds', text);

/** What a new start shows before any answer. */
function painted() {
  queryClient.clear();
  const { result, unmount } = mount(() => usePosts('latest').data);
  unmount();
  return result.current;
}

beforeEach(() => {
  signInAs('ben');
  store();
});

test('a stored feed of version 1 is painted before the backend answers', () => {
  expect(painted()).toEqual([LIKED_POST]);
});

test('a change of account removes the stored feed, and one left behind is not shown', () => {
  signInAs('cat');
  expect(mainArea().contains('feeds')).toBe(false);
  store();
  expect(painted()).toBeUndefined();
});

test('a damaged stored feed counts as none', () => {
  store('{"v":1,"data":{"viewerId":"ben","pages":{"latest":{"posts":[7');
  expect(painted()).toBeUndefined();
});

test('a post that comes again on a later page shows once, and only the first page is stored', async () => {
  const other = { ...POST, id: 'other' };
  const { result } = mount(() => ({ ...usePosts('latest') }));
  await after(() => undefined);
  await after(() => waiting.pop().answer({ posts: [POST], nextPage: 'two' }));
  await after(() => result.current.fetchNextPage());
  expect(waiting[0].params.page).toBe('two');
  await after(() =>
    waiting[0].answer({ posts: [other, POST], nextPage: null })
  );
  expect(result.current.data).toEqual([POST, other]);
  expect(painted()).toEqual([POST]);
});

test('a blocked author’s posts leave the stored feed', async () => {
  await after(() => blockUser(POST.authorId));
  await after(() => waiting[0].answer());
  expect(painted()).toEqual([]);
});

test('a post that is gone already counts as deleted, and its take can be shared again', async () => {
  const origin = JSON.parse(Object.values(takes)[0]).data;
  const { id } = addRecording(origin.id, {
    origin,
    frames: 48_000,
    videoOffsetMs: null
  });
  updateRecording(id, { status: 'published', postId: POST.id });
  await after(() => deletePost(POST.id));
  await after(() => waiting[0].refuse(404, 'not_found'));
  expect(painted()).toEqual([]);
  expect(findRecording(id)).toMatchObject({ status: 'local', postId: null });
});
