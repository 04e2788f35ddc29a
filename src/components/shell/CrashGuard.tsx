import { Component, type PropsWithChildren } from 'react';

import { messageOf } from '../../model/fault';
import { Button } from '../kit/Button';
import { Empty } from '../kit/Placeholder';
import { switchOutput, useOutputOn } from './OutputSwitch';

function Crashed({ cause, onRetry }: { cause: string; onRetry(): void }) {
  const on = useOutputOn();
  const state = on ? 'The show goes on, and Output is still on.' : 'Output is off.';
  return (
    <Empty
      icon="alert-circle-outline"
      title="This screen stopped working"
      message={`${state} Your edits are kept.\n\n${cause}`}
    >
      <Button label="Output off" icon="power" kind="danger" onPress={() => switchOutput(false)} />
      <Button label="Reopen" kind="primary" onPress={onRetry} />
    </Empty>
  );
}

/** Keeps Output off within reach when a screen throws. */
export class CrashGuard extends Component<PropsWithChildren, { cause: string | null }> {
  override state = { cause: null };

  static getDerivedStateFromError(error: unknown) {
    return { cause: messageOf(error) };
  }

  override render() {
    const { cause } = this.state;
    return cause === null ? (
      this.props.children
    ) : (
      <Crashed cause={cause} onRetry={() => this.setState({ cause: null })} />
    );
  }
}
