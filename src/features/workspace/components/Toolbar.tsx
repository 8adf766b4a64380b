import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { ControlText } from '@/src/components/ui/Text';
import { useOverlayStyle } from '@/src/components/ui/useOverlayStyle';
import { useTheme } from '@/src/context/theme';

import type { SheetName } from '../hooks/useSheets';
import type { Tool } from '../tools';

const TOOL_BUTTONS: readonly { tool: Tool; icon: IconName; label: string; name?: string }[] = [
  { tool: 'add', icon: 'plus-circle', label: 'Add' },
  { tool: 'delete', icon: 'x-circle', label: 'Delete' },
  { tool: 'move', icon: 'move', label: 'Move' },
  { tool: 'push', icon: 'wind', label: 'Push' },
  { tool: 'rotate', icon: 'rotate-cw', label: 'Rotate', name: 'Rotate view' },
];

interface ToolbarProps {
  tool: Tool;
  onSelectTool: (tool: Tool) => void;
  onOpenSheet: (name: SheetName) => void;
}

export function Toolbar({ tool: selectedTool, onSelectTool, onOpenSheet }: ToolbarProps) {
  const { colors } = useTheme();
  const overlayStyle = useOverlayStyle();

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="activity"
        variant="overlay"
        accessibilityLabel="Timeline"
        onPress={() => onOpenSheet('timeline')}
      />
      <View role="radiogroup" accessibilityLabel="Tool" style={[styles.tools, overlayStyle]}>
        {TOOL_BUTTONS.map(({ tool, icon, label, name = label }) => {
          const isSelected = tool === selectedTool;
          const color = isSelected ? 'textOnFill' : 'textMuted';
          return (
            <SpringPressable
              key={tool}
              accessibilityRole="radio"
              accessibilityLabel={name}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              aria-checked={isSelected}
              onPress={() => onSelectTool(tool)}
              style={[styles.tool, isSelected && { backgroundColor: colors.primary }]}
            >
              <Icon name={icon} size={18} color={color} />
              <ControlText allowFontScaling={false} variant="caption" color={color}>
                {label}
              </ControlText>
            </SpringPressable>
          );
        })}
      </View>
      <IconButton
        icon="sliders"
        iconSize={18}
        variant="overlay"
        accessibilityLabel="View options"
        onPress={() => onOpenSheet('viewOptions')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  tools: { flex: 1, flexDirection: 'row', padding: 3, borderRadius: RADII.card },
  tool: {
    flex: 1,
    alignItems: 'center',
    paddingTop: SPACING.xxs,
    borderRadius: RADII.tile,
  },
});
