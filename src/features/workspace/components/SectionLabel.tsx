import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { ControlText } from '@/src/components/ui/Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <ControlText
      role="heading"
      variant="label"
      font="medium"
      color="textMuted"
      style={styles.label}
    >
      {children}
    </ControlText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.lg, marginBottom: 6 },
});
