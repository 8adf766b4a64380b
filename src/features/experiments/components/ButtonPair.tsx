import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Button, type ButtonProps } from '@/src/components/ui/Button';

export function ButtonPair({ secondary, primary }: Record<'secondary' | 'primary', ButtonProps>) {
  return (
    <View style={styles.row}>
      <Button variant="secondary" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondary: { flex: 3 },
  primary: { flex: 4 },
});
