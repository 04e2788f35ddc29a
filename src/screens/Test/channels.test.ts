import { expect, test } from 'vitest';

import { lampOf, makeProject } from '../../../test/support/engine';
import { patchOf } from '../../model/patch';
import { channelsOf } from './channels';

test('a channel with no name goes by its type', () => {
  const project = makeProject(
    lampOf([
      { type: 'dimmer', name: '' },
      { type: 'generic', name: 'Fan' },
    ]),
  );
  const channels = channelsOf(1, project.fixtures, patchOf(project, 'pro'));
  expect(channels.slice(0, 2).map(({ owner }) => owner?.channelName)).toEqual(['Dimmer', 'Fan']);
});
