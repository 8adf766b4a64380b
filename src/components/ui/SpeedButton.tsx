import { StyleSheet } from 'react-native';

import { SpringPressable } from './SpringPressable';
import { ControlText } from './Text';

interface SpeedButtonProps {
  /** Names the value for screen readers. It is not drawn. */
  label: string;
  /** A multiple of the normal speed. */
  speed: number;
  disabled?: boolean;
  onPress: () => void;
}

/** The playback speed beside a scrubber. */
export function SpeedButton({ label, speed, ...props }: SpeedButtonProps) {
  return (
    <SpringPressable accessibilityLabel={`${label} ${speed}×`} style={styles.button} {...props}>
      <ControlText variant="label" font="medium">
        {speed}×
      </ControlText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 48, alignItems: 'center' },
});
