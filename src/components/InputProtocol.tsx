import { PROTOCOL_NAMES } from '../model/words';
import { changeInput } from '../stores/networkSettings';
import { useProject } from '../stores/project';
import { Segments } from './kit/Segments';

const PROTOCOLS = (['sacn', 'artnet'] as const).map((value) => ({ value, label: PROTOCOL_NAMES[value] }));

/** The one protocol that Input Control and every merge listen on. */
export function InputProtocol() {
  return (
    <Segments
      captioned
      label="Input protocol"
      options={PROTOCOLS}
      value={useProject(({ input }) => input.protocol)}
      onChange={(protocol) => changeInput({ protocol })}
    />
  );
}
