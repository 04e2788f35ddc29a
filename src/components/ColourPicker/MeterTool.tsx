import { View } from 'react-native';

import { formatWhite } from '../../colour/format';
import type { Match } from '../../colour/match';
import { fullName } from '../../fixtures/catalogue';
import { count } from '../../model/words';
import { usePatch } from '../../stores/patch';
import { toast } from '../../stores/toast';
import { useIsShort } from '../../theme/useIsShort';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Sheet } from '../kit/Sheet';
import { FittedText, Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import type { FixturePick } from './fixturePick';
import { useObstacle } from './FollowNote';
import { meteringOf } from './metering';
import { MeterReading } from './MeterReading';
import { Note } from './Note';
import { useDraft, usePick } from './pick';

interface Props {
  /** Of the leading fixture, which is the one that the meter reads. */
  name: string;
  fixtures: FixturePick;
}

const BLIND = { problem: 'Blind is on, so the lamp can’t go to this white. Switch it off to take a reading.' };

function MeterSheet({ name, fixtures }: Props) {
  const { setMatch, setMetering } = usePick();
  const draft = useDraft((state) => state);
  const lead = fixtures.lead(draft);
  const obstacle = useObstacle([lead.id]);
  const metering = draft.blind ? BLIND : meteringOf(lead, draft);
  const close = () => setMetering(false);

  const { fixtures: patched, byId } = usePatch();
  const profile = byId.get(lead.id)?.profile;
  const type = profile && fullName(profile);
  const alike = patched.filter((other) => other.id !== lead.id && fullName(other.profile) === type).map(({ id }) => id);

  function finish(ids: string[], match: Match | null) {
    setMatch(ids, match);
    close();
  }

  function copy() {
    finish(alike, lead.match);
    toast(`Every ${type} has this match.`);
  }

  const footer = lead.match && (
    <>
      <Button label="Clear match" className="shrink grow" onPress={() => finish([lead.id], null)} />
      {alike.length > 0 && (
        <Button
          label={`Copy to ${alike.length} alike`}
          accessibilityHint={`Gives this match to ${count(alike.length, 'other fixture')} of the same type`}
          className="shrink grow"
          onPress={copy}
        />
      )}
    </>
  );
  // A phone on its side has no room for a footer under the keypad.
  const isShort = useIsShort();
  const beside = isShort && footer && <View className="flex-row gap-2">{footer}</View>;

  return (
    <Sheet title="Meter reads" full={isShort} footer={!isShort && footer} onClose={close}>
      {'problem' in metering ? (
        <>
          <Text>{metering.problem}</Text>
          {beside}
        </>
      ) : (
        <MeterReading asked={metering.asked} onRead={(read) => finish([lead.id], metering.matchFor(read))}>
          <FittedText tone="muted">
            {name} is held at <FittedText variant="label">{formatWhite(metering.asked)}</FittedText>.{'\n'}
            {lead.match ? 'Another reading refines its match.' : 'Type what the meter reads.'}
          </FittedText>
          {!!obstacle && <Note text={obstacle} />}
          {beside}
        </MeterReading>
      )}
    </Sheet>
  );
}

/** Matches the leading fixture to a colour meter. */
export function MeterTool(props: Props) {
  const { setMetering } = usePick();
  const metering = useDraft((draft) => draft.metering);
  return (
    <>
      <Touch
        aria-label="Meter reads…"
        onPress={() => setMetering(true)}
        className="flex-row items-center gap-1.5 rounded-field border-2 border-edge bg-well px-2"
      >
        <Icon name="speedometer-outline" />
        <Text variant="tag">{'Meter\nreads…'}</Text>
      </Touch>
      {metering && <MeterSheet {...props} />}
    </>
  );
}
