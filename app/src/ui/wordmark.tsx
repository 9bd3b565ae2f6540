import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function Wordmark() {
  return (
    <Row>
      <Icon glyph={ShieldCheck} color="onMasthead" size={26} />
      <Text variant="heading" color="onMasthead">
        Staff Shifts
      </Text>
    </Row>
  );
}
