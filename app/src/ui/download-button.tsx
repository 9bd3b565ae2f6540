import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';

import { useServices } from '@/data/services';
import { downloadFile } from '@/data/transfers';
import type { Endpoint, EndpointInput } from '@scheduling/domain/api/endpoint';

import { showErrorToast } from './action-button';
import { type ButtonProps, OnlineButton } from './button';

interface DownloadButtonProps<E extends Endpoint> extends Omit<
  ButtonProps,
  'onPress' | 'isPending'
> {
  endpoint: E;
  input: EndpointInput<E>;
  fileName: string;
}

export function DownloadButton<E extends Endpoint & { isDownload: true }>({
  endpoint,
  input,
  fileName,
  ...button
}: DownloadButtonProps<E>) {
  const services = useServices();
  const download = useMutation({
    mutationFn: () =>
      downloadFile(services, endpoint, input, { fileName }).then(services.sharing.saveFile),
    onError: showErrorToast,
  });
  return (
    <OnlineButton
      icon={Download}
      {...button}
      isPending={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
