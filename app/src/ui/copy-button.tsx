import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';

import { useServices } from '@/data/services';

import { Button } from './button';

export function CopyButton({ label, text }: { label: string; text: string }) {
  const { copyText } = useServices();
  const copy = useMutation({ mutationFn: () => copyText(text) });
  const labels = {
    idle: label,
    pending: label,
    success: 'Copied',
    error: 'Select the text to copy it',
  };
  return (
    <Button
      label={labels[copy.status]}
      icon={copy.isSuccess ? Check : Copy}
      onPress={() => copy.mutate()}
    />
  );
}
