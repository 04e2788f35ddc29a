import { messageOf } from '../model/fault';
import type { ShowEvent } from '../protocol/show';
import { platform, type Connection } from '../services/platform';
import { logProblem } from '../services/problemLog';
import { publishLive, sendWatch } from './live';
import { adoptSnapshot, dropEdits, resendEdits } from './project';
import { show, useShow } from './show';
import { toast } from './toast';

function onNotice(message: string): void {
  logProblem(message);
  toast(message);
}

function onEvent(event: ShowEvent): void {
  if (event.type === 'state') useShow.setState(event.state);
  else if (event.type === 'status') useShow.setState({ status: event.status });
  else if (event.type === 'notice') onNotice(event.message);
  else if (event.type === 'project') adoptSnapshot(event);
  else publishLive(event);
}

async function onConnection(connection: Connection): Promise<void> {
  if (connection.state === 'replaced') dropEdits();
  if (connection.state !== 'connected') return useShow.setState({ connection });
  const before = useShow.getState().connection;
  try {
    const { state, ...snapshot } = await show().attach();
    useShow.setState(state);
    adoptSnapshot(snapshot);
    resendEdits();
    sendWatch();
  } catch (error) {
    connection = { state: 'unavailable', message: messageOf(error) };
  }
  if (useShow.getState().connection === before) useShow.setState({ connection });
}

/** Keeps the stores in step with the show, until the returned function is called. */
export function connectStores(): () => void {
  const stops = [platform().show.subscribe(onEvent), platform().onConnection(onConnection)];
  return () => stops.forEach((stop) => stop());
}
