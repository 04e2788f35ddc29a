import { useState } from 'react';

import { MenuSheet } from '../kit/MenuSheet';
import { ApplySheet } from './ApplySheet';
import { useDraft, usePick } from './pick';
import { Tool } from './Tool';
import { USES } from './uses';

/** How the colour is used, and which other fixtures get it. */
export function FixtureTools({ fixtureId }: { fixtureId: string }) {
  const { choose } = usePick();
  const current = useDraft(({ isSet, use }) => (isSet ? use : 'none'));
  const [over, setOver] = useState<'use' | 'apply'>();
  const close = () => setOver(undefined);
  const { label, icon } = USES[current];
  const uses = (['filter', 'level', 'fixed', 'none'] as const).map((use) => ({
    ...USES[use],
    chosen: use === current,
    onPress: () => choose(use === 'none' ? { isSet: false } : { isSet: true, use }),
  }));
  return (
    <>
      <Tool icon={icon} label={label} aria-label={`Use: ${label}`} onPress={() => setOver('use')} />
      <Tool icon="duplicate-outline" label="Apply to…" onPress={() => setOver('apply')} />
      {over === 'use' && <MenuSheet title="The lamp shows" items={uses} onClose={close} />}
      {over === 'apply' && <ApplySheet fixtureId={fixtureId} onClose={close} />}
    </>
  );
}
