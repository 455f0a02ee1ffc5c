import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { reportError } from '../../lib/crashReports';
import { Screens } from '../../navigation/Screens';
import { App } from '../App';

jest.mock('../startServices', () => ({ startServices() {} }));
jest.mock('../../lib/crashReports', () => ({ reportError: jest.fn() }));
jest.mock('../../navigation/Screens', () => ({ Screens: jest.fn() }));
jest.mock('react-native-safe-area-context', () => ({
  SafeAreaProvider: jest.fn(({ children }) => children),
  useSafeAreaInsets: () => ({ top: 0 })
}));

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
  reportError.mockClear();
  Screens.mockImplementation(() => <Text>Library</Text>);
});

it.each([
  ['a screen', Screens],
  ['a provider', SafeAreaProvider]
])('reports what %s throws, and leads back to Library', (_, part) => {
  const error = new Error('No such take');
  const sound = part.getMockImplementation();
  part.mockImplementation(() => {
    throw error;
  });
  render(<App />);
  expect(reportError.mock.calls).toEqual([[error]]);
  expect(screen.queryByText(/No such take/)).toBeNull();

  part.mockImplementation(sound);
  fireEvent.press(screen.getByText('Back to Library'));
  expect(screen.getByText('Library')).toBeOnTheScreen();
});
