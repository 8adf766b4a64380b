import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/Layout';
import { ControlText } from '@/src/components/ui/Text';
import { useOverlayStyle } from '@/src/components/ui/useOverlayStyle';

import type { Tool } from '../tools';

const HINT_DURATION_MS = 3000;

const TOOL_HINTS: Record<Tool, string> = {
  add: 'Tap beside an atom to add next to it',
  delete: 'Tap an atom to delete it',
  move: 'Drag an atom to move it',
  push: 'Drag from an atom to give it speed',
  rotate: 'Drag to rotate. Tap 2 or 3 atoms to measure',
};

/** Explains a tool for a moment after the user has switched to it. */
export function ToolHint({ tool }: { tool: Tool }) {
  const overlayStyle = useOverlayStyle();
  const [explainedTool, setExplainedTool] = useState(tool);
  const isVisible = tool !== explainedTool;

  useEffect(() => {
    if (isVisible) {
      const timer = setTimeout(() => setExplainedTool(tool), HINT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [tool, isVisible]);

  if (!isVisible) {
    return null;
  }
  return (
    <Animated.View entering={FadeIn.duration(150)} style={[styles.hint, overlayStyle]}>
      <ControlText numberOfLines={2} variant="caption" color="textMuted" style={styles.text}>
        {TOOL_HINTS[tool]}
      </ControlText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
});
