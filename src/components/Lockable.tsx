import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { explainLock, useIsLocked } from '../stores/project';
import { Touch } from './kit/Touch';

/** Controls that Lock holds. While it is on they are greyed, and a tap says why before anything has been typed. */
export function Lockable({ className, children }: PropsWithChildren<{ className?: string }>) {
  const isLocked = useIsLocked();
  return (
    <View>
      <View role="group" aria-disabled={isLocked} className={clsx(className, isLocked ? 'opacity-40' : 'opacity-100')}>
        {children}
      </View>
      {isLocked && <Touch aria-label="Locked" className="absolute inset-0" onPress={explainLock} />}
    </View>
  );
}
