import { describeError } from '@/data/request-error';
import { type MutationOptions, useApiMutation } from '@/data/use-api-mutation';
import type { Endpoint, EndpointInput, EndpointOutput } from '@scheduling/domain/api/endpoint';

import { type ButtonProps, OnlineButton } from './button';
import { askConfirmation, type Confirmation } from './overlay/confirmation';
import { showToast } from './overlay/toast';

interface ActionButtonProps<E extends Endpoint> extends Omit<ButtonProps, 'onPress' | 'isPending'> {
  endpoint: E;
  input: EndpointInput<E>;
  /** Asked first. Its confirm button repeats `label`. */
  confirmation?: Pick<Confirmation, 'title' | 'message'>;
  successMessage?: string;
  onSuccess?: (output: EndpointOutput<E>) => void;
  updateCache?: MutationOptions<E>['updateCache'];
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error));
}

/** A write that needs no form: one press sends `input`, and a refusal appears as a toast. */
export function ActionButton<E extends Endpoint>({
  endpoint,
  input,
  confirmation,
  successMessage,
  onSuccess,
  updateCache,
  ...button
}: ActionButtonProps<E>) {
  const mutation = useApiMutation(endpoint, {
    onSuccess(output) {
      if (successMessage) showToast(successMessage);
      onSuccess?.(output);
    },
    onError: showErrorToast,
    updateCache,
  });

  async function runAction() {
    const isDestructive = button.variant === 'danger';
    if (
      confirmation &&
      !(await askConfirmation({ ...confirmation, confirmLabel: button.label, isDestructive }))
    )
      return;
    mutation.mutate(input);
  }

  return <OnlineButton {...button} isPending={mutation.isPending} onPress={runAction} />;
}
