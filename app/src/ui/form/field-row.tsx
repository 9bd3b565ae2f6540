import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../layout';

/** Fields side by side, or under each other where each would get less than `minFieldWidth`. */
export function FieldRow({
  minFieldWidth = 130,
  children,
}: PropsWithChildren<{ minFieldWidth?: number }>) {
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis: minFieldWidth }]}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1 } });
