import { Segments } from '../../components/kit/Segments';
import { TextField } from '../../components/kit/TextField';
import { impliedProtocol } from '../../model/target';
import { PROTOCOL_NAMES } from '../../model/words';
import type { TargetForm } from './targetForm';

const PROTOCOLS = [
  { value: null, label: 'As project' },
  ...(['sacn', 'artnet'] as const).map((value) => ({ value, label: PROTOCOL_NAMES[value] })),
];

const NUMBERS = { keyboardType: 'numbers-and-punctuation', autoCapitalize: 'none' } as const;
const FIELDS = {
  address: { label: 'Target address', placeholder: '10.0.0.20', ...NUMBERS },
  universes: { label: 'Universes', placeholder: 'All, or such as 1-4, 9', ...NUMBERS },
  name: { label: 'Target name', placeholder: 'Optional' },
};

interface Props {
  form: TargetForm;
  onSubmit(): void;
}

export function TargetField({
  field,
  form,
  onSubmit,
  className,
}: Props & { field: keyof typeof FIELDS; className?: string }) {
  return (
    <TextField
      {...FIELDS[field]}
      value={form.draft[field]}
      error={form.refusal?.field === field ? form.refusal.error : null}
      onChangeText={(text) => form.change({ [field]: text })}
      onSubmitEditing={onSubmit}
      className={className}
    />
  );
}

/** All of a target but its address. */
export function TargetDetails(props: Props) {
  const { draft, change } = props.form;
  return (
    <>
      <TargetField field="universes" {...props} />
      <TargetField field="name" {...props} />
      {!impliedProtocol(draft.address) && (
        <Segments
          captioned
          label="Sent as"
          options={PROTOCOLS}
          value={draft.protocol}
          onChange={(protocol) => change({ protocol })}
        />
      )}
    </>
  );
}
