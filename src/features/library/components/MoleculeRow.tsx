import { StyleSheet, View } from 'react-native';

import { TILE_GRADIENTS, type TileGradientName } from '@/constants/Colors';
import { RADII, SPACING } from '@/constants/Layout';
import { CARD_PRESSED_SCALE } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { Text } from '@/src/components/ui/Text';
import { Tile } from '@/src/components/ui/Tile';
import { useTheme } from '@/src/context/theme';
import { StructureThumbnail } from '@/src/features/viewer/components/StructureThumbnail';

import type { PickedMolecule } from '../pickedMolecule';

const TILE_SIZE = 52;
const GRADIENT_NAMES = Object.keys(TILE_GRADIENTS) as TileGradientName[];

export interface SelectionProps {
  /** The `name` of the selected molecule. */
  selectedName?: string;
  onSelect: (molecule: PickedMolecule) => void;
}

interface MoleculeRowProps extends SelectionProps {
  molecule: PickedMolecule;
  description: string;
}

export function MoleculeRow({ molecule, description, selectedName, onSelect }: MoleculeRowProps) {
  const { colors } = useTheme();
  const isSelected = molecule.name === selectedName;

  return (
    <SpringPressable
      accessibilityRole="radio"
      accessibilityLabel={`${molecule.name}, ${description}`}
      aria-checked={isSelected}
      pressedScale={CARD_PRESSED_SCALE}
      onPress={() => onSelect(molecule)}
      style={[
        styles.row,
        { backgroundColor: colors.raised, borderColor: isSelected ? colors.accent : colors.raised },
      ]}
    >
      <Tile gradient={chooseGradient(molecule.name)} width={TILE_SIZE} height={TILE_SIZE}>
        <StructureThumbnail
          structure={molecule.structure}
          charge={molecule.charge}
          width={TILE_SIZE}
          height={TILE_SIZE}
        />
      </Tile>
      <View style={styles.texts}>
        <Text font="bold" numberOfLines={2}>
          {molecule.name}
        </Text>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {description}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        color={isSelected ? 'accentText' : 'textMuted'}
      />
    </SpringPressable>
  );
}

/** A molecule has the same colour in every list. */
function chooseGradient(name: string): TileGradientName {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return GRADIENT_NAMES[checksum % GRADIENT_NAMES.length];
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
});
