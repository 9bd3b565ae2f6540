import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/data/connection-store';
import { useApiMutation } from '@/data/use-api-mutation';
import { showErrorToast } from '@/ui/action-button';
import type { BadgeProps } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, spacing, TOUCH_TARGET, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { profileEndpoints } from '@scheduling/domain/api/profile';
import type { DutyStatus } from '@scheduling/domain/api/users';

import { useProfile } from './use-profile';

export const dutyStatusBadges: Record<DutyStatus, BadgeProps> = {
  ready: { tone: 'positive', icon: ShieldCheck, label: 'Ready for Duty' },
  off: { tone: 'muted', icon: Moon, label: 'Off Duty' },
};

/** Rendered in the Dashboard's masthead. */
export function DutyToggle() {
  const colors = useColors();
  const { data: profile } = useProfile();
  const update = useApiMutation(profileEndpoints.updateProfile, { onError: showErrorToast });
  const shownStatus = update.isPending ? update.variables.dutyStatus : profile?.dutyStatus;
  const isOnline = useIsOnline();

  return (
    <Row
      role="radiogroup"
      aria-label="Duty status"
      gap="none"
      wrap
      style={[styles.toggle, { borderColor: colors.mastheadRaised }, !isOnline && styles.disabled]}
    >
      {(['ready', 'off'] as const).map((dutyStatus) => {
        const { tone, icon, label } = dutyStatusBadges[dutyStatus];
        const isChecked = dutyStatus === shownStatus;
        const color = isChecked ? tone : 'onMastheadMuted';
        return (
          <Touchable
            key={dutyStatus}
            role="radio"
            aria-checked={isChecked}
            disabled={!isOnline || update.isPending}
            onPress={() => update.mutate({ dutyStatus })}
            style={[
              styles.option,
              isChecked && { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] },
            ]}
          >
            <Icon glyph={icon} color={color} />
            <Text variant="strong" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: { borderRadius: RADIUS, borderWidth: 1 },
  disabled: { opacity: 0.6 },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
