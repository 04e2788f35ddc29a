import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { currentProject } from '../../../src/stores/project';
import { lastLevels } from './device';
import { launch, press, wait } from './launch';

/** Every view is 358 × 400 here, which gives the picture this place. */
const onPicture = (across: number, down: number) => ({ x: 8 + 342 * across, y: 200 + 192 * (down - 0.5) });

/** One finger's drag, as the native recogniser reports it. */
async function drag(from: { x: number; y: number }, to: typeof from) {
  const [detector] = screen.root.findAll(
    ({ props }) => props.gesture && props.children?.props['aria-label'] === 'Stage',
  );
  const [{ handlers }] = detector.props.gesture.toGestureArray();
  act(() => handlers.onBegin({ ...from, absoluteX: from.x, absoluteY: from.y }));
  act(() => handlers.onStart(to));
  act(() => handlers.onFinalize(to, true));
  await wait();
}

it('sweeps, turns, groups, identifies and locks fixtures by touch', async () => {
  await launch();
  await press('Licence', 'Get Pro', 'Back', 'Create', 'Add fixture', /^RGB$/, /^Quantity/, '2', 'Set', 'Add');
  await press('Output', 'Select none');
  const centres = () => currentProject().fixtures.map(({ rect }) => Math.round(100 * (rect.x + rect.w / 2)));
  expect(centres()).toEqual([44, 56]);

  await drag(onPicture(0.1, 0.1), onPicture(0.9, 0.9));
  await press('Save as a group', 'Save', 'Select none', 'Group 1');
  await drag({ x: 179, y: 159 }, { x: 180, y: 260 });
  expect(centres()).toEqual([56, 44]);
  await press('Arrange', 'Reverse', 'Lock');
  await drag(onPicture(0.44, 0.5), onPicture(0.06, 0.5));
  expect(centres()).toEqual([44, 56]);
  await press('Lock');
  await drag(onPicture(0.44, 0.5), onPicture(0.19, 0.5));
  expect(centres()).toEqual([19, 31]);

  await press('Identify');
  expect(lastLevels()).toEqual([0, 0, 0]);
  await wait();
  expect(lastLevels()).toEqual([255, 255, 255]);
});
