import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';

/** The styles that the Show and Paste tabs share. */
export const xyzStyles = StyleSheet.create({
  // An atom line of 6-decimal coordinates fits a 360 pt screen at this size.
  code: { fontSize: 13, lineHeight: 22 },
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
