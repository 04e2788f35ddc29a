import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Dimensions, Platform } from 'react-native';

import { messageOf } from '../../model/fault';
import type { CaptureDevice } from '../../show/api';
import { show } from '../../stores/show';

const LOOK_AGAIN_MS = 2000;
/** Android's line between phones and tablets, on the screen's shorter side. Every iPad is above it. */
const TABLET_SIDE = 600;

export function takesUvc(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS === 'web' || Math.min(width, height) >= TABLET_SIDE;
}

/** The cameras and dongles that are there now. Null until the first answer. */
export function useCaptureDevices() {
  const [found, setFound] = useState<{ devices: CaptureDevice[]; fault?: string } | null>(null);
  useFocusEffect(
    useCallback(() => {
      let looking = true;
      async function look(): Promise<void> {
        if (!looking) return;
        try {
          const devices = await show().listCaptureDevices();
          setFound({ devices: devices.filter(({ kind }) => kind !== 'uvc' || takesUvc()) });
        } catch (error) {
          setFound({ devices: [], fault: messageOf(error) });
        }
        setTimeout(look, LOOK_AGAIN_MS);
      }
      void look();
      return () => {
        looking = false;
      };
    }, []),
  );
  return found;
}
