import { reason } from '@scheduling/domain/api/primitives';
import { object } from '@scheduling/domain/api/shape';

import { Dialog } from '../overlay/dialog';

import { SubmitButton } from './submit-button';
import { TextField } from './text-field';
import { useShapeForm } from './use-shape-form';

const reasonForm = object({ reason });

interface ReasonDialogProps {
  title: string;
  hint: string;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonDialog({ title, hint, submitLabel, onSubmit, onClose }: ReasonDialogProps) {
  const form = useShapeForm({
    shape: reasonForm,
    defaultValues: { reason: '' },
    onSubmit: (values) => onSubmit(values.reason).then(onClose),
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <TextField form={form} name="reason" label="Reason" hint={hint} multiline autoFocus />
      <SubmitButton form={form} label={submitLabel} />
    </Dialog>
  );
}
