import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/Colors';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { selectPressureBar } from '@/src/store/recording';
import { useWorkspaceStore, type RunStatus } from '@/src/store/workspace';

import { describeStatus } from '../statusText';

const DOT_COLORS: Partial<Record<RunStatus, ColorName>> = {
  running: 'success',
  relaxing: 'accent',
  paused: 'warning',
  error: 'error',
};

export function StatusLine() {
  const { colors } = useTheme();
  const engineState = useEngineStatus().state;
  const dotColor = useWorkspaceStore(({ run, recordedFrame }) =>
    recordedFrame ? 'accent' : DOT_COLORS[run.status]
  );
  const pressureBar = useWorkspaceStore(selectPressureBar);
  const text = useWorkspaceStore(({ run, system, recordedFrame }) =>
    describeStatus({
      run,
      atomCount: system.atoms.length,
      engineState,
      pressureBar,
      isReplaying: recordedFrame !== null,
    })
  );

  if (text === null) {
    return null;
  }
  return (
    <View style={styles.line}>
      {engineState === 'starting' ? (
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      ) : (
        dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      )}
      <ControlText
        testID="status-line"
        numberOfLines={2}
        variant="label"
        font="medium"
        color="textMuted"
        style={styles.text}
      >
        {text}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 20, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  spinner: { width: 14, height: 14, transform: [{ scale: 0.7 }] },
  text: { flexShrink: 1, fontSize: 13, lineHeight: 18, fontVariant: ['tabular-nums'] },
});
