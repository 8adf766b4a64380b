import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ListRow } from '@/src/components/ui/ListRow';
import { ControlText, Text } from '@/src/components/ui/Text';

import type { Species } from '../speciesList';

interface SpeciesSheetProps {
  speciesList: readonly Species[];
  selectedSpecies?: Species;
  onSelect: (species: Species) => void;
  onClose: () => void;
}

/** Lists every species, including those that have no room for a chip. */
export function SpeciesSheet({
  speciesList,
  selectedSpecies,
  onSelect,
  onClose,
}: SpeciesSheetProps) {
  return (
    <BottomSheet isOpen title="Species" onClose={onClose}>
      <Text variant="label" color="textMuted">
        Tap one to highlight its molecules.
      </Text>
      {speciesList.map(species => (
        <ListRow
          key={species.key}
          title={species.label}
          isAccented={species === selectedSpecies}
          trailing={
            species.isProduct && (
              <ControlText variant="label" font="medium" color="cyanText">
                New
              </ControlText>
            )
          }
          onPress={() => {
            onSelect(species);
            onClose();
          }}
        />
      ))}
    </BottomSheet>
  );
}
