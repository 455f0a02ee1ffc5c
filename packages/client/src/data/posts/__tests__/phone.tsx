/** A signed-in phone whose requests wait until a test answers them. */
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { changeSession } from '../../../auth/session';
import { http } from '../../../lib/api';
import { queryClient } from '../../../lib/queries';
import storedValues from '../__fixtures__/stored-v1.json';
import { watchViewer } from '../watchViewer';

export const [LIKED_POST] = storedValues.feeds.data.pages.latest.posts;
export const POST = { ...LIKED_POST, likeCount: 3, likedByMe: false };

export const waiting = [];

watchViewer();
http.defaults.adapter = (config) =>
  new Promise((resolve, reject) =>
    waiting.push({
      ...config,
      answer: (data) => resolve({ status: 200, data, config }),
      refuse(status = 500, code = 'server_error') {
        const response = { status, data: { code, message: '' }, config };
        reject(new AxiosError('', undefined, config, undefined, response));
      }
    })
  );

afterAll(() => queryClient.clear());

/** Does `step`, and lets all that follows from it happen. */
export const after = (step) =>
  act(async () => {
    step();
    await jest.advanceTimersByTimeAsync(1);
  });

export function signInAs(id) {
  const user = { id, handle: id, avatarUrl: null };
  changeSession({ token: id, user }, 'signedIn');
  waiting.length = 0;
}

export const mount = (hook) =>
  renderHook(hook, {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />
  });
