import { StyleSheet } from 'react-native';

import { ChipRow } from './ChipRow';

interface FilterChipsProps<Value> {
  /** They follow an "All" chip, whose value is `null`. */
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A row of chips above a list. */
export function FilterChips<Value>({ options, ...props }: FilterChipsProps<Value>) {
  return (
    <ChipRow<Value | null>
      {...props}
      options={[{ value: null, label: 'All' }, ...options]}
      contentStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6, paddingTop: 7, paddingBottom: 1 },
});
