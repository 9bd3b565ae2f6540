import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { Button } from '@/ui/button';
import { CopyButton } from '@/ui/copy-button';
import { Fact } from '@/ui/fact';
import { Column } from '@/ui/layout';
import { showToast } from '@/ui/overlay/toast';
import { Text } from '@/ui/text';

const QR_CODE_SIZE = 196;

/** A phone cannot scan its own screen, so the link and the key stand beside the QR code. */
export function AuthenticatorSetup({ secret, otpauthUri }: { secret: string; otpauthUri: string }) {
  function openAuthenticator() {
    return Linking.openURL(otpauthUri).catch(() =>
      showToast('No authenticator app found. Install one, then try again.'),
    );
  }

  return (
    <>
      <Text color="muted">
        Add this account to an authenticator app, then enter the code that it shows.
      </Text>
      <Button label="Open authenticator app" icon={ExternalLink} onPress={openAuthenticator} />
      <Column align="center">
        <QrCode text={otpauthUri} />
      </Column>
      <Fact label="Or type this setup key" value={secret.replace(/(.{4})(?=.)/g, '$1 ')} />
      <CopyButton label="Copy key" text={secret} />
    </>
  );
}

function QrCode({ text }: { text: string }) {
  const { size, data: rows } = encode(text, { border: 4 });
  const path = rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  // Black on white in either theme, because not every scanner reads an inverted code.
  return (
    <View accessible role="img" aria-label="QR image for an authenticator app">
      <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
