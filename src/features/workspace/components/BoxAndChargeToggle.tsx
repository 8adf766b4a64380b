import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { formatCharge } from '@/src/chemistry/labels';
import { IconButton } from '@/src/components/ui/IconButton';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';
import { useWorkspaceStore } from '@/src/store/workspace';

interface BoxAndChargeToggleProps {
  isExpanded: boolean;
  onPress: () => void;
}

/** Shows and hides Box and Charge. While they are hidden, its badge holds a nonzero charge. */
export function BoxAndChargeToggle({ isExpanded, onPress }: BoxAndChargeToggleProps) {
  const { colors } = useTheme();
  const charge = useWorkspaceStore(state => state.system.charge);

  return (
    <View>
      <IconButton
        icon={isExpanded ? 'thermometer' : 'box'}
        color={isExpanded ? 'orangeText' : 'accentText'}
        accessibilityLabel="Box and charge"
        aria-expanded={isExpanded}
        onPress={onPress}
      />
      {!isExpanded && charge !== 0 && (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <ControlText
            accessibilityLabel={`Charge ${formatCharge(charge)}`}
            variant="caption"
            font="bold"
            color="textOnFill"
          >
            {formatCharge(charge)}
          </ControlText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button,
    pointerEvents: 'none',
  },
});
