import { expect, it } from '@jest/globals';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { lastLevels } from './device';
import { launch, press, wait } from './launch';

const control = (name: string) => screen.getAllByRole(/button|switch|tab/, { name }).at(-1);

/** A finger's press, as React Native reports it: first the touch, on its way down to the control. */
function tap(name: string, pageX: number) {
  const event = { nativeEvent: { pageX, pageY: 800, changedTouches: [{}] } };
  control(name).props.onStartShouldSetResponderCapture(event);
  fireEvent.press(control(name), event);
}

it('keeps the second tap of a double tap from Blackout and a text field, and lets a later or a farther one through', async () => {
  await launch();
  await press('Licence', 'Get Pro', 'Back', 'Create', 'Add fixture', /^RGB$/, /^Add/);
  await press(/^Colour of/, '3200 K', 'Done', 'Output');

  for (const [ms, pageX, levels] of [
    [200, 253, [255, 190, 122]],
    [400, 253, [0, 0, 0]],
    [200, 200, [255, 190, 122]],
  ]) {
    await press(/^Colour of/);
    tap('Cancel', 250);
    await wait(ms);
    tap('Blackout', pageX);
    await wait();
    expect(lastLevels()).toEqual(levels);
  }

  const isHexShielded = () =>
    screen.root.findAllByProps({ pointerEvents: 'none' }).some((view) => within(view).queryByLabelText('Hex'));
  await press(/^Colour of/);
  tap('RGB', 100);
  expect(isHexShielded()).toBe(true);
  await wait(400);
  expect(isHexShielded()).toBe(false);
});
