import clsx from 'clsx';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '../../components/kit/Button';
import { Icon } from '../../components/kit/Icon';
import { Text } from '../../components/kit/Text';
import { Touch } from '../../components/kit/Touch';
import { useOutputOn } from '../../components/shell/OutputSwitch';
import { PROJECT_EXTENSION } from '../../model/projectFile';
import { count, formatMoment } from '../../model/words';
import type { ProjectSummary } from '../../protocol/show';
import { useShow } from '../../stores/show';
import { FIXED } from '../../theme/tokens';
import { useOpenId } from './useOpenId';

interface Props {
  project: ProjectSummary;
  /** Another project has its name, so its file's name tells them apart. */
  hasNamesake: boolean;
  busy: boolean;
  onOpen(): void;
  onOptions(): void;
}

export function ProjectCard({ project, hasNamesake, busy, onOpen, onOptions }: Props) {
  const { id, name, updatedAt, fixtureCount, fault } = project;
  const isOpen = useOpenId() === id;
  const outputOn = useOutputOn();
  const link = useShow(({ links }) => links[id]);
  const border = isOpen ? 'border-accent' : 'border-outline';
  return (
    <View
      className={clsx(
        'grow flex-row items-center rounded-card border-2 bg-card pr-1',
        fault ? 'border-danger' : border,
      )}
    >
      <Touch
        aria-busy={busy}
        onPress={fault ? onOptions : onOpen}
        onLongPress={onOptions}
        className="flex-1 flex-row items-center gap-3 self-stretch py-3 pl-3"
      >
        <View className="h-target w-target items-center justify-center rounded-field bg-well">
          {busy ? (
            <ActivityIndicator aria-hidden color={FIXED.accent} />
          ) : (
            <Icon name={fault ? 'alert-circle' : 'grid'} tone={fault ? 'alarm' : 'link'} size={24} />
          )}
        </View>
        <View className="flex-1">
          <Text variant="heading" numberOfLines={4}>
            {name}
          </Text>
          <Text variant="caption" tone={fault ? 'alarm' : 'muted'}>
            {fault ?? `${count(fixtureCount, 'fixture')} · ${formatMoment(updatedAt)}`}
          </Text>
          {hasNamesake && (
            <Text variant="caption" tone="muted">
              {id + PROJECT_EXTENSION}
            </Text>
          )}
          {link && (
            <Text variant="caption" tone={link.fault ? 'alarm' : 'muted'}>
              {link.fault ? `Saved on this device only. ${link.fault}` : `Also saved to ${link.file.name}`}
            </Text>
          )}
          {isOpen && (
            <Text variant="tag" tone="link">
              {outputOn ? 'Running · Output on' : 'Running'}
            </Text>
          )}
        </View>
      </Touch>
      <IconButton label={`Options for ${name}`} icon="ellipsis-vertical" onPress={onOptions} />
    </View>
  );
}
