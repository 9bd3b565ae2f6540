import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

import { spacing } from '../theme';

/** The widest that a screen's content may grow, so that no line stretches across a desktop. */
export const ContentWidthContext = createContext<ViewStyle['maxWidth']>(760);

export function useContentStyle(): ViewStyle {
  return {
    width: '100%',
    maxWidth: use(ContentWidthContext),
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  };
}
