import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing, useColors } from '@/ui/theme';
import { Wordmark } from '@/ui/wordmark';

export function SignInFrame({ title, children }: PropsWithChildren<{ title: string }>) {
  const colors = useColors();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.masthead }]}
    >
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Wordmark />
          <Card>
            <Column gap="lg">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {children}
            </Column>
          </Card>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: spacing.lg,
    gap: spacing.xl,
  },
});
