import { useMemo } from 'react';

import { TILE_GRADIENTS, type TileGradientName } from '@/constants/Colors';
import { Icon } from '@/src/components/ui/Icon';
import { Tile } from '@/src/components/ui/Tile';
import { StructureThumbnail } from '@/src/features/viewer/components/StructureThumbnail';
import type { SavedStructure } from '@/src/storage/savedStructures';

import { parseSavedXyz } from '../savedSetup';

const GRADIENT_NAMES = Object.keys(TILE_GRADIENTS) as TileGradientName[];

export function SavedTile({ saved, size }: { saved: SavedStructure; size: number }) {
  const structure = useMemo(() => parseSavedXyz(saved.xyz), [saved.xyz]);

  return (
    <Tile gradient={selectGradient(saved.id)} width={size} height={size}>
      {structure === null ? (
        <Icon name="alert-triangle" size={24} color="textOnFill" />
      ) : (
        <StructureThumbnail
          structure={structure}
          charge={saved.charge}
          width={size}
          height={size}
        />
      )}
    </Tile>
  );
}

/** Hashes the id, so that a structure keeps its colour when it is renamed or the list changes. */
function selectGradient(id: string): TileGradientName {
  const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return GRADIENT_NAMES[hash % GRADIENT_NAMES.length];
}
