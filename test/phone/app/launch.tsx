import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 400 } }, persist() {} };
const measured = new WeakSet();

/** Lets the fake clock run, and gives each new view a size as the native layout would. */
export async function wait(ms = 600) {
  for (let left = ms; left > 0; left -= 200) {
    await act(async () => {
      for (const view of screen.root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout)) {
        if (!measured.has(view)) view.props.onLayout(LAYOUT);
        measured.add(view);
      }
      await jest.advanceTimersByTimeAsync(200);
    });
  }
}

/** Starts the app from its entry point, as the system does. */
export async function launch() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const Root = register.mock.lastCall[1]();
  render(<Root />);
  await wait();
}

/** Presses controls in turn. Of several with one name, it takes the one on top. */
export async function press(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole(/button|switch|tab|radio/, { name }).at(-1));
    await wait();
  }
}
