import { getLibraryMolecule } from '@/src/chemistry/library';
import { perceiveTopology } from '@/src/chemistry/topology';
import { listSpecies } from '@/src/features/timeline/speciesList';
import { formatPictureCaption, formatPictureTitle } from '@/src/features/workspace/pictureCaption';
import { updateRunState, useWorkspaceStore } from '@/src/store/workspace';
import { loadWater, setUpStore } from '@/test/support/workspaceStore';

function formatTitle(names: string[]): string {
  const molecules = names.flatMap(
    name => perceiveTopology(getLibraryMolecule(name).structure, 0).molecules
  );
  return formatPictureTitle(listSpecies(molecules, null));
}

describe('formatPictureTitle', () => {
  it('names a single species', () => {
    expect(formatTitle(['Water'])).toBe('H₂O · Water');
  });

  it('counts the species after the third', () => {
    expect(formatTitle(['Methane', 'Ammonia', 'Water', 'Oxygen'])).toBe(
      'CH₄ + NH₃ + H₂O and 1 more'
    );
  });
});

describe('formatPictureCaption', () => {
  setUpStore();
  beforeEach(() => void loadWater());

  it('gives the time and temperature of a run', () => {
    updateRunState({ timePs: 1.25, temperatureK: 302 });

    expect(formatPictureCaption(useWorkspaceStore.getState(), [])).toBe('1.25 ps · 302 K');
  });

  it('includes a measurement', () => {
    expect(formatPictureCaption(useWorkspaceStore.getState(), [0, 1])).toMatch(
      /^3 atoms · O–H \d\.\d\d Å$/
    );
  });
});
