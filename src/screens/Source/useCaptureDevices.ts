import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { messageOf } from '../../model/fault';
import type { CaptureDevice } from '../../protocol/show';
import { show } from '../../stores/show';

const LOOK_AGAIN_MS = 2000;

/** The cameras and dongles that are there now. Null until the first answer. */
export function useCaptureDevices() {
  const [found, setFound] = useState<{ devices: CaptureDevice[]; fault?: string } | null>(null);
  useFocusEffect(
    useCallback(() => {
      let looking = true;
      async function look(): Promise<void> {
        if (!looking) return;
        try {
          setFound({ devices: await show().listCaptureDevices() });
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
