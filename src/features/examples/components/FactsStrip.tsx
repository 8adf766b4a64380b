import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

export interface Fact {
  icon: IconName;
  label: string;
}

export function FactsStrip({ facts }: { facts: readonly Fact[] }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.strip, { backgroundColor: colors.inset }]}>
      {facts.map(({ icon, label }, index) => (
        <Fragment key={icon}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          <View style={styles.fact}>
            <Icon name={icon} size={14} color="textMuted" />
            <ControlText adjustsFontSizeToFit variant="label" style={styles.label}>
              {label}
            </ControlText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: 34, flexDirection: 'row', alignItems: 'center', borderRadius: RADII.button },
  divider: { width: 1, height: 16 },
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
