import { useEffect, useState } from 'react';

import { messageOf } from '../../model/fault';

/** Asks on mounting, when `ask` changes and on `refresh`. Both `answer` and `fault` are absent until the first reply. */
export function useAnswer<T>(ask: () => Promise<T>): { answer?: T; fault?: string; refresh(): void } {
  const [reply, setReply] = useState<{ answer?: T; fault?: string }>({});
  const [round, setRound] = useState(0);
  useEffect(() => {
    let current = true;
    ask().then(
      (answer) => current && setReply({ answer }),
      (error) => current && setReply({ fault: messageOf(error) }),
    );
    return () => void (current = false);
  }, [ask, round]);
  return { ...reply, refresh: () => setRound((last) => last + 1) };
}
