import { useMemo } from 'react';

import type { LibraryEntry } from '@/src/chemistry/library';

import { describeEntry } from '../labels';
import { createPickedMolecule } from '../pickedMolecule';
import { MoleculeRow, type SelectionProps } from './MoleculeRow';

interface EntryRowProps extends SelectionProps {
  entry: LibraryEntry;
  query: string;
}

export function EntryRow({ entry, query, ...selectionProps }: EntryRowProps) {
  const molecule = useMemo(() => createPickedMolecule(entry), [entry]);

  return (
    <MoleculeRow
      molecule={molecule}
      description={describeEntry(entry, query)}
      {...selectionProps}
    />
  );
}
