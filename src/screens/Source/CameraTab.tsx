import { useState } from 'react';
import { ActivityIndicator, Dimensions, Platform } from 'react-native';

import { Card } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { Notice } from '../../components/kit/Notice';
import { Busy, Empty } from '../../components/kit/Placeholder';
import { Row } from '../../components/kit/Row';
import { messageOf } from '../../model/fault';
import { liveSource } from '../../model/sources';
import { platform } from '../../services/platform';
import type { CaptureDevice } from '../../show/api';
import { CAMERA_DENIED } from '../../show/media/service';
import { isTabletScreen } from '../../show/media/sizes';
import { useProject } from '../../stores/project';
import { FIXED } from '../../theme/tokens';
import { chooseSource } from './chooseSource';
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

export function CameraTab() {
  const found = useCaptureDevices();
  const source = useProject(liveSource);
  const [opening, setOpening] = useState<string | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  async function choose({ id, kind }: CaptureDevice): Promise<void> {
    setOpening(id);
    setRefusal(null);
    await chooseSource({ kind, deviceId: id }).catch((error: unknown) => setRefusal(messageOf(error)));
    setOpening(null);
  }

  if (!found) return <Busy label="Looking for cameras" />;
  if (found.devices.length === 0) {
    const advice = `Plug in a camera${takesUvc() ? ' or a UVC capture dongle' : ''}, and it appears here.`;
    return <Empty icon="videocam-off-outline" title="No camera found" message={found.fault ?? advice} />;
  }

  const chosen = found.devices.find(({ id, kind }) => kind === source?.kind && id === (source.deviceId ?? id));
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
            aria-current={device === chosen}
            disabled={opening !== null}
            onPress={() => choose(device)}
            trailing={
              opening === device.id ? (
                <ActivityIndicator aria-label="Opening" color={FIXED.accent} />
              ) : (
                device === chosen && <Icon name="checkmark-circle" tone="link" size={24} />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}
