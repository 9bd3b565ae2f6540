import { useApiMutation } from '@/data/use-api-mutation';
import type { Endpoint, EndpointInput } from '@scheduling/domain/api/endpoint';

import { goBack } from '../navigation/navigate';
import { showToast } from '../overlay/toast';

/** The usual end of a form screen: write, say so, and go back. */
export function useSaveAndClose<E extends Endpoint>(endpoint: E, successMessage: string) {
  const { mutateAsync } = useApiMutation(endpoint, {
    onSuccess() {
      showToast(successMessage);
      goBack();
    },
  });
  return (input: EndpointInput<E>) => mutateAsync(input);
}
