import { jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

/** Lets the fake clock run, in steps short enough for the screens to answer each other's timers. */
export async function wait(ms = 600) {
  for (let left = ms; left > 0; left -= 100) await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Starts the app from its entry point, as the system does. */
export async function launch() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const Root = register.mock.lastCall[1]();
  render(<Root />);
  await wait();
}
