import { View } from 'react-native';

import type { NumberSpec } from '../../../components/keypad/entry';
import { useKeypadProps } from '../../../components/keypad/KeypadScope';
import { NumberButton } from '../../../components/keypad/NumberField';
import { Icon } from '../../../components/kit/Icon';
import { explainConsole } from '../../../components/source/live';

/** A number with its name inside, which opens the keypad. */
export function TakeNumber({ spec, className }: { spec: NumberSpec; className: string }) {
  return <NumberButton named spec={spec} className={className} {...useKeypadProps(spec)} />;
}

interface Props {
  spec: NumberSpec;
  channel: 'Speed' | 'Fade';
  /** Null while the number is the app's own. */
  fromConsole: number | null;
}

/** A number that a console can take over. It then shows the console's value, and a tap says so. */
export function SharedNumber({ spec, channel, fromConsole }: Props) {
  if (fromConsole === null) return <TakeNumber spec={spec} className="w-14" />;
  return (
    <View className="flex-row">
      <NumberButton
        named
        spec={{ ...spec, value: fromConsole }}
        className="w-14"
        onPress={() => explainConsole(channel)}
      />
      <View className="pointer-events-none absolute -right-1.5 -top-1 rounded-full border border-ink bg-warning p-0.5">
        <Icon name="options" tone="ink" size={10} />
      </View>
    </View>
  );
}
