import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/components/ui/useAnnouncement';
import { checkAtomCount } from '@/src/simulation/experiments/limits';

import { ButtonPair } from './ButtonPair';

interface SelectionFormProps {
  instruction: string;
  /** Of the chosen molecules, or 0 when there are none. */
  atomCount: number;
  maxAtomCount: number;
  /** What `maxAtomCount` applies to, such as `in each molecule`. */
  limitScope: string;
  startLabel: string;
  isComplete: boolean;
  onStart: () => void;
  onClear: () => void;
  children: ReactNode;
}

/** Asks for an experiment's input, and states its atom limit. */
export function SelectionForm({
  instruction,
  atomCount,
  maxAtomCount,
  limitScope,
  startLabel,
  isComplete,
  onStart,
  onClear,
  children,
}: SelectionFormProps) {
  const failure = atomCount > 0 ? checkAtomCount(atomCount, maxAtomCount) : null;
  useAnnouncement(failure?.message ?? instruction);

  return (
    <>
      <View aria-live="polite">
        <Text font="medium">{instruction}</Text>
        <Text variant="label" color={failure ? 'errorText' : 'textMuted'}>
          {failure?.message ?? `Up to ${maxAtomCount} atoms ${limitScope}.`}
        </Text>
      </View>
      <View style={styles.controls}>{children}</View>
      <ButtonPair
        secondary={{ label: 'Start over', disabled: atomCount === 0, onPress: onClear }}
        primary={{ label: startLabel, disabled: !isComplete || failure !== null, onPress: onStart }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, justifyContent: 'center' },
});
