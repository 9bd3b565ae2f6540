import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import { IconButton } from './icon-button';
import { showToast } from './overlay/toast';

export function CallButton({ name, phone }: { name: string; phone: string }) {
  if (!phone) return null;

  function startCall() {
    // In "+49 (0)40 …" the zero is dialled only from inside the country.
    const digits = phone.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/[^\d+]/g, '');
    Linking.openURL(`tel:${digits}`).catch(() => showToast(`This device cannot call ${phone}`));
  }

  return <IconButton icon={Phone} label={`Call ${name}`} color="accent" onPress={startCall} />;
}
