import type { PropsWithChildren } from 'react';

import { platform } from '../../services/platform';
import { useShow } from '../../stores/show';
import { Button } from '../kit/Button';
import { Busy, Empty } from '../kit/Placeholder';

/** Shows the screens only while their edits reach the show. */
export function ConnectionGate({ children }: PropsWithChildren) {
  const connection = useShow((store) => store.connection);
  switch (connection.state) {
    case 'connected':
      return children;
    case 'connecting':
      return <Busy label="Starting Dapple" />;
    case 'unavailable':
      return <Empty icon="alert-circle-outline" title="Dapple isn’t running" message={connection.message} />;
    case 'replaced':
      return (
        <Empty icon="browsers-outline" title="Dapple is open in another window" message="The show goes on there.">
          <Button label="Use this window" kind="primary" onPress={() => platform().reconnect()} />
        </Empty>
      );
  }
}
