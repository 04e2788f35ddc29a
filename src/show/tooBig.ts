import { Fault } from '../model/fault';
import { formatBytes } from '../model/words';

export const tooBig = (name: string, bytes: number, maxBytes: number): Fault =>
  new Fault(`${name} is too big: it has ${formatBytes(bytes)}, and the limit is ${maxBytes / 1e6} MB.`);
