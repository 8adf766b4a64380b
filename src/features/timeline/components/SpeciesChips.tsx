import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/Typography';
import { Chip } from '@/src/components/ui/Chip';

import { useDisplayedSpecies } from '../hooks/useDisplayedSpecies';
import { useSpeciesHighlight } from '../hooks/useSpeciesHighlight';
import { selectVisibleSpecies } from '../speciesList';
import { SpeciesSheet } from './SpeciesSheet';

/** The row's width in pt on a small phone, assumed until it has been measured. */
const INITIAL_WIDTH = 280;
/** In pt, with its gap. */
const DETAILS_CHIP_WIDTH = 100;

interface SpeciesChipsProps {
  /** Receives an atom of the highlighted species. */
  onOpenCard?: (atomIndex: number) => void;
  /** They follow the chips. */
  children?: ReactNode;
}

/** A live count of the molecules in the 3D view by species. */
export function SpeciesChips({ onOpenCard, children }: SpeciesChipsProps) {
  const speciesList = useDisplayedSpecies();
  const { selectedSpecies, toggleSpecies } = useSpeciesHighlight(speciesList);
  const [isListOpen, setIsListOpen] = useState(false);
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.control);

  const freeWidth = width / fontScale - (selectedSpecies ? DETAILS_CHIP_WIDTH : 0);
  const visibleSpecies = selectVisibleSpecies(speciesList, freeWidth, selectedSpecies);
  const hiddenCount = speciesList.length - visibleSpecies.length;

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)} style={styles.row}>
      {visibleSpecies.map(species => (
        <Chip
          key={species.key}
          variant="overlay"
          label={species.label}
          accessibilityLabel={species.isProduct ? `${species.label}, new` : species.label}
          color={species.isProduct ? 'cyanText' : 'text'}
          selected={species === selectedSpecies}
          onPress={() => toggleSpecies(species)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          variant="overlay"
          label={`+${hiddenCount}`}
          accessibilityLabel={`Show all ${speciesList.length} species`}
          color="textMuted"
          onPress={() => setIsListOpen(true)}
        />
      )}
      {selectedSpecies && onOpenCard && (
        <Chip
          variant="overlay"
          icon="info"
          label="Details"
          color="accentText"
          onPress={() => onOpenCard(selectedSpecies.atomIndices[0])}
        />
      )}
      {children}
      {isListOpen && (
        <SpeciesSheet
          speciesList={speciesList}
          selectedSpecies={selectedSpecies}
          onSelect={toggleSpecies}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    pointerEvents: 'box-none',
  },
});
