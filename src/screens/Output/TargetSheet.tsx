import { Button } from '../../components/kit/Button';
import { Sheet } from '../../components/kit/Sheet';
import { TargetDetails, TargetField } from './TargetFields';
import type { TargetForm } from './targetForm';

/** Nothing acts until Save. Closing keeps what was typed, and Cancel drops it. */
export function TargetSheet({ form, onClose }: { form: TargetForm; onClose(): void }) {
  const save = () => form.save() && onClose();
  function cancel() {
    form.discard();
    onClose();
  }
  const footer = (
    <>
      <Button label="Cancel" className="flex-1" onPress={cancel} />
      <Button label="Save" kind="primary" className="flex-1" onPress={save} />
    </>
  );
  return (
    <Sheet title="Target" onClose={onClose} footer={footer}>
      <TargetField field="address" form={form} onSubmit={save} />
      <TargetDetails form={form} onSubmit={save} />
    </Sheet>
  );
}
