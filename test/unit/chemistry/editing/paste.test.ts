import { pasteContent } from '@/src/chemistry/editing/paste';
import { getLibraryMolecule } from '@/src/chemistry/library';
import { findSpecies } from '@/src/chemistry/species';
import { createStructure } from '@/src/chemistry/structure';
import { createSystem, extractStructure } from '@/src/chemistry/system';
import { buildSystem, unwrapEdit } from '@/test/support/chemistry';

const cation = { ...buildSystem([['C', 0, 0, 0]]), charge: 1, targetTemperature: 900, note: 'Old' };

function createFluoride(x: number, charge = -1) {
  return { structure: createStructure([['F', x, 0, 0]]), charge };
}

describe('replace', () => {
  it('takes the atoms and the charge of the text', () => {
    expect(pasteContent(cation, createFluoride(0, 0), 'replace')).toMatchObject({
      system: { atoms: [{ element: 'F' }], charge: 0 },
    });
  });

  it('changes only the settings that the text has', () => {
    const content = { ...createFluoride(0), settings: { isInsulated: true } };

    expect(pasteContent(cation, content, 'replace')).toMatchObject({
      system: { isInsulated: true, targetTemperature: 900 },
    });
  });

  it('drops the note about the old atoms', () => {
    expect(pasteContent(cation, createFluoride(0), 'replace')).toMatchObject({
      system: { note: '' },
    });
  });
});

describe('append', () => {
  it.each(['append', 'placeBeside'] as const)('adds the charges in the mode %s', mode => {
    expect(pasteContent(cation, createFluoride(5), mode)).toMatchObject({ system: { charge: 0 } });
  });

  it('ignores the charge that Clear left', () => {
    expect(pasteContent({ ...cation, atoms: [] }, createFluoride(0), 'append')).toMatchObject({
      system: { charge: -1 },
    });
  });

  it('ignores the settings of the text', () => {
    const content = { ...createFluoride(5), settings: { targetTemperature: 10 } };

    expect(pasteContent(cation, content, 'append')).toMatchObject({
      system: { targetTemperature: 900 },
    });
  });

  it('refuses a total charge beyond the limit', () => {
    expect(pasteContent(cation, createFluoride(5, 5), 'append')).toMatchObject({
      refusal: 'chargeOutOfRange',
    });
  });

  it('refuses a new atom that would bond to an old one', () => {
    expect(pasteContent(cation, createFluoride(1.4), 'append')).toMatchObject({
      refusal: 'wouldBond',
    });
  });

  it('forms the bond on request', () => {
    expect(pasteContent(cation, createFluoride(1.4), 'appendBonded')).toMatchObject({
      system: { atoms: [{ x: 0 }, { x: 1.4 }] },
    });
  });
});

describe('O₂ and CH₄, both centred on the origin', () => {
  const methane = createSystem(getLibraryMolecule('Methane').structure);
  const oxygen = getLibraryMolecule('Oxygen');

  it('are not fused by append', () => {
    expect(pasteContent(methane, oxygen, 'append').ok).toBe(false);
  });

  it('are two molecules after placeBeside', () => {
    const { atoms } = unwrapEdit(pasteContent(methane, oxygen, 'placeBeside'));

    expect(findSpecies(extractStructure(atoms))).toEqual({ CH4: 1, O2: 1 });
  });
});
