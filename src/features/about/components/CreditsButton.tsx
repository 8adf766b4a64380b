import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

import type { CreditGroup } from '../credits';
import { EntryList } from './EntryList';

interface CreditsButtonProps {
  title: string;
  groups: readonly CreditGroup[];
}

/** A button that opens `groups` in a sheet. */
export function CreditsButton({ title, groups }: CreditsButtonProps) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        label={title}
        variant="tinted"
        shape="pill"
        trailingIcon="arrow-right"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {groups.map(group => (
          <View key={group.title} style={styles.group}>
            <Text role="heading" variant="label" font="bold" color="textMuted">
              {group.title}
            </Text>
            <View style={[styles.entries, { backgroundColor: colors.raised }]}>
              <EntryList entries={group.entries} />
            </View>
            {group.note !== undefined && (
              <Text variant="caption" font="regular" color="textMuted">
                {group.note}
              </Text>
            )}
          </View>
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginBottom: SPACING.md },
  entries: { padding: SPACING.lg, borderRadius: RADII.tile },
});
