import { Platform, View } from 'react-native';

import type { OutputConfig } from '../../model/types';
import { changeOutput } from '../../stores/networkSettings';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { Segments } from '../kit/Segments';
import { Text } from '../kit/Text';
import { openFeedWindow } from './feedWindow';

type HdmiMode = OutputConfig['hdmiMode'];

const IS_COMPUTER = Platform.OS === 'web';

const MODES: { value: HdmiMode; label: string }[] = [
  { value: 'off', label: 'Off' },
  { value: 'mirror', label: 'Mirror' },
  { value: 'clean', label: 'Clean feed' },
];

const WORDS: Record<HdmiMode | 'connected' | 'absent', string> = IS_COMPUTER
  ? {
      off: 'Dapple sends no picture to a second display.',
      mirror: 'To show these screens on a second display, switch mirroring on in the computer’s display settings.',
      clean: 'The graded picture alone. Drag the feed window to the HDMI display and press Full screen.',
      connected: 'Feed window is open',
      absent: 'No feed window',
    }
  : {
      off: 'The display stays black while Dapple is open.',
      mirror: 'The display shows these screens.',
      clean: 'The display shows the graded picture alone.',
      connected: 'Display connected',
      absent: 'No display connected',
    };

export function HdmiSection() {
  const mode = useProject(({ output }) => output.hdmiMode);
  const connected = useShow(({ displayConnected }) => displayConnected);
  const unlicensed = useShow(({ tier }) => tier === 'none');
  return (
    <Section title="HDMI" icon="tv-outline">
      <Segments label="HDMI output" options={MODES} value={mode} onChange={(hdmiMode) => changeOutput({ hdmiMode })} />
      <Text variant="caption" tone="muted">
        {WORDS[mode]}
      </Text>
      {(connected || mode === 'clean' || !IS_COMPUTER) && (
        <View role="status" className="flex-row items-center gap-2">
          <Icon name={connected ? 'checkmark-circle' : 'ellipse-outline'} tone={connected ? 'on' : 'muted'} />
          <Text>{connected ? WORDS.connected : WORDS.absent}</Text>
        </View>
      )}
      {IS_COMPUTER && mode === 'clean' && (
        <Button label="Open feed window" icon="open-outline" onPress={openFeedWindow} />
      )}
      {unlicensed && (connected || mode !== 'off') && (
        <Notice message="With no licence, the display always gets the feed with a watermark." />
      )}
    </Section>
  );
}
