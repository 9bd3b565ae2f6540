import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../icon-button';
import { TOUCH_TARGET } from '../theme';

import { FieldFrame, type FieldProps, useField } from './field';
import { Input } from './input';

interface PasswordFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>) {
  const { form, label, hint, autoComplete } = props;
  const { value = '', setValue, registerInput, problem } = useField<Values, string>(props);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} problem={problem}>
      <View>
        <Input
          ref={registerInput}
          label={label}
          value={value}
          hasError={problem !== undefined}
          onChangeText={setValue}
          onSubmitEditing={form.submit}
          secureTextEntry={!isRevealed}
          autoComplete={autoComplete}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
        />
        <View style={styles.toggle}>
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: TOUCH_TARGET },
  toggle: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
