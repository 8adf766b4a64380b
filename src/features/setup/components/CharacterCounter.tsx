import { StyleSheet } from 'react-native';

import { Text } from '@/src/components/ui/Text';

/** Sits opposite the label of the text field with which it shares a parent. */
export function CharacterCounter({ count, maxCount }: { count: number; maxCount: number }) {
  return (
    <Text
      aria-hidden
      variant="label"
      color={count > maxCount ? 'errorText' : 'textMuted'}
      style={styles.counter}
    >
      {count}/{maxCount}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', top: 0, right: 0 },
});
