import { Keypad } from '../../components/keypad/Keypad';
import { Button } from '../../components/kit/Button';
import { Sheet } from '../../components/kit/Sheet';
import { Text } from '../../components/kit/Text';
import { RANGES } from '../../model/limits';
import { command, useShow } from '../../stores/show';
import { describeOwner, type GridChannel } from './channels';
import { LiveLevel } from './levels';

interface Props {
  universe: number;
  channel: GridChannel;
  /** Opens another channel, or with null closes the sheet. */
  onMove(address: number | null): void;
}

export function ChannelSheet({ universe, channel, onMove }: Props) {
  const { address } = channel;
  const isSet = useShow(({ status }) =>
    status?.test.set.some((other) => other.universe === universe && other.address === address),
  );
  const set = (value: number | null) => command({ type: 'testSet', universe, address, value });
  const close = () => onMove(null);
  function setAndClose(value: number | null) {
    set(value);
    close();
  }

  const footer = (
    <>
      <Button label="Release" disabled={!isSet} className="flex-1" onPress={() => setAndClose(null)} />
      <Button label="Full" className="flex-1" onPress={() => setAndClose(RANGES.level.max)} />
    </>
  );
  return (
    <Sheet title={`Channel ${address}`} onClose={close} footer={footer}>
      <Text tone="muted" numberOfLines={2} className="text-center">
        At <LiveLevel address={address} /> · {describeOwner(channel)}
      </Text>
      <Keypad
        spec={{ label: 'Level', value: 0, display: '–', range: RANGES.level, onChange: set }}
        onDone={close}
        onNext={address < RANGES.address.max ? () => onMove(address + 1) : undefined}
      />
    </Sheet>
  );
}
