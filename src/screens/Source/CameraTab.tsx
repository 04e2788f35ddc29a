import { useState } from 'react';
import { ActivityIndicator, Dimensions, Platform } from 'react-native';

import { Card } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { Notice } from '../../components/kit/Notice';
import { Busy, Empty } from '../../components/kit/Placeholder';
import { Row } from '../../components/kit/Row';
import { messageOf } from '../../model/fault';
import type { CaptureDevice } from '../../protocol/show';
import { platform } from '../../services/platform';
import { CAMERA_DENIED } from '../../show/media/service';
import { isTabletScreen } from '../../show/media/sizes';
import { useProject } from '../../stores/project';
import { FIXED } from '../../theme/tokens';
import { addSource } from './chooseSource';
import { useCaptureDevices } from './useCaptureDevices';

const ON_A_COMPUTER =
  'In the computer’s privacy settings, allow the camera for the terminal that starts Dapple. On Linux, join the video group.';

const takesUvc = () => Platform.OS === 'web' || isTabletScreen(Dimensions.get('screen'));

function Refusal({ message }: { message: string }) {
  const { openSystemSettings } = platform();
  if (message !== CAMERA_DENIED) return <Notice kind="error" message={message} />;
  if (!openSystemSettings) return <Notice kind="error" title={message} message={ON_A_COMPUTER} />;
  return <Notice kind="error" message={message} action={{ label: 'Open Settings', onPress: openSystemSettings }} />;
}

export function CameraTab({ onAdded }: { onAdded(sourceId: string): void }) {
  const found = useCaptureDevices();
  const sources = useProject((project) => project.sources);
  const [opening, setOpening] = useState<string | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  const sourceOf = (device: CaptureDevice) =>
    sources.find(
      ({ kind, deviceId }) =>
        device === found?.devices.find((each) => each.kind === kind && each.id === (deviceId ?? each.id)),
    );

  /** A device can be opened only once, so one that is a source already is shown instead. */
  async function choose(device: CaptureDevice): Promise<void> {
    const { id, kind, name } = device;
    const known = sourceOf(device);
    if (known) return onAdded(known.id);
    setOpening(id);
    setRefusal(null);
    await addSource({ kind, deviceId: id, name }).then(onAdded, (error: unknown) => setRefusal(messageOf(error)));
    setOpening(null);
  }

  if (!found) return <Busy label="Looking for cameras" />;
  if (found.devices.length === 0) {
    const advice = `Plug in a camera${takesUvc() ? ' or a UVC capture dongle' : ''}, and it appears here.`;
    return <Empty icon="videocam-off-outline" title="No camera found" message={found.fault ?? advice} />;
  }

  return (
    <>
      {!!refusal && <Refusal message={refusal} />}
      <Card>
        {found.devices.map((device) => (
          <Row
            key={device.id}
            label={device.name}
            detail={device.kind === 'uvc' ? 'UVC input' : undefined}
            icon={device.kind === 'uvc' ? 'hardware-chip-outline' : 'camera-outline'}
            disabled={opening !== null}
            onPress={() => choose(device)}
            trailing={
              opening === device.id ? (
                <ActivityIndicator aria-label="Opening" color={FIXED.accent} />
              ) : (
                <Icon name={sourceOf(device) ? 'checkmark-circle' : 'add'} tone="link" size={24} />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}
