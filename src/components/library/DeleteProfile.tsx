import { useState } from 'react';

import type { Lamp } from '../../fixtures/catalogue';
import { show } from '../../stores/show';
import { toastFailure } from '../../stores/toast';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';

export function DeleteProfileDialog({ name, onDelete, onClose }: { name: string; onDelete(): void; onClose(): void }) {
  return (
    <Dialog
      title={`Delete “${name}”?`}
      message="Projects that use this profile keep their own copy."
      confirm={{ label: 'Delete', kind: 'danger', onPress: onDelete }}
      onClose={onClose}
    />
  );
}

/** For an imported lamp, which has more modes than the builder can edit. */
export function DeleteProfileButton({ lamp }: { lamp: Lamp }) {
  const [isAsking, setAsking] = useState(false);
  const remove = () => void show().deleteProfile(lamp.id).catch(toastFailure);
  return (
    <>
      <Button label="Delete profile" onPress={() => setAsking(true)} />
      {isAsking && <DeleteProfileDialog name={lamp.name} onDelete={remove} onClose={() => setAsking(false)} />}
    </>
  );
}
