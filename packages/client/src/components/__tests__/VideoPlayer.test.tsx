import { render } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { VideoPlayer } from '../VideoPlayer';

const mockVideo = { pause: jest.fn(), props: null };
jest.mock('react-native-video', () => (props) => {
  mockVideo.props = props;
  props.ref.current = mockVideo;
  return null;
});
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('../../audio', () => ({ sound: { videoClosed: jest.fn() } }));

const setAppState = (state) =>
  AppState.addEventListener.mock.lastCall[1](state);
const setFocus = (hasAudioFocus) =>
  mockVideo.props.onAudioFocusChanged({ hasAudioFocus });

function play(props) {
  const onInterrupted = jest.fn();
  mockVideo.pause.mockClear();
  render(<VideoPlayer uri='post.mp4' {...{ onInterrupted, ...props }} />);
  return onInterrupted;
}

it.each([
  ['a call', () => setFocus(false)],
  ['unplugged headphones', () => mockVideo.props.onAudioBecomingNoisy()],
  ['leaving the app', () => setAppState('inactive')]
])('pauses for %s, and says so', (_, interrupt) => {
  const onInterrupted = play();
  interrupt();
  expect(mockVideo.pause).toHaveBeenCalledTimes(1);
  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

it('plays on when it gains the focus or the app comes to the front', () => {
  play();
  setFocus(true);
  setAppState('active');
  expect(mockVideo.pause).not.toHaveBeenCalled();
});

it('leaves a silent video to follow its own sound', () => {
  play({ isMuted: true });
  setAppState('inactive');
  expect(mockVideo.pause).not.toHaveBeenCalled();
});
