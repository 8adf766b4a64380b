import { MAX_SMILES_LENGTH, parseText } from '@/src/chemistry/formats';

it.each([
  ['  ETHANOL\n', 'Ethanol', 0],
  ['C2H5OH', 'Ethanol', 0],
  ['CO2', 'Carbon dioxide', 0],
  ['h2o', 'Water', 0],
  ['"nacl"', 'Sodium chloride', 0],
  ['1,1,1,2-tetrafluoroethane', '1,1,1,2-Tetrafluoroethane', 0],
  ['NH4+', 'Ammonium', 1],
  ['CH3CH2OH', 'Ethanol', 0],
  ['SO42-', 'Sulfate', -2],
  ['NaCl(aq)', 'Sodium chloride', 0],
])('reads %j as the library’s %s', (text, name, charge) => {
  expect(parseText(text)).toMatchObject({ format: 'library', name, charge });
});

it.each([
  ['CCO', 'CCO'],
  ['O', 'O'],
  ['OO', 'OO'],
  ['C=O', 'C=O'],
  ['C1CC1', 'C1CC1'],
  ['c1ccccc1', 'c1ccccc1'],
  ['SMILES: CO', 'CO'],
  ['smiles,name\nCO,methanol', 'CO'],
  ['CC(=O)O acetic acid', 'CC(=O)O'],
  ['CO\tmethanol\nCCO\tethanol', 'CO'],
])('reads %j as the SMILES %s', (text, smiles) => {
  expect(parseText(text)).toMatchObject({ format: 'smiles', notation: { smiles } });
});

it.each([
  ['CO', ['Carbon monoxide', 'SMILES: CO']],
  ['NO', [expect.stringMatching(/^Nitr.* (mon)?oxide$/), 'SMILES: NO']],
  ['O2-', ['Oxide', 'Superoxide']],
  ['C2H6O', ['Ethanol', expect.stringMatching(/ether|methoxy/i)]],
])('offers each meaning of %s', (text, choices) => {
  expect(parseText(text)).toMatchObject({
    errors: [{ code: 'ambiguousName', interpretations: choices.map(choice => ({ text: choice })) }],
  });
});

it.each([
  ['unobtainium', { code: 'unknownName' }],
  ['I like water', { code: 'unknownName' }],
  ['Co', { code: 'unknownElement' }],
  ['C31H7N5', { code: 'unknownFormula' }],
  ['NH4OCN', { code: 'unknownIsomer', interpretations: [{ text: 'Urea' }] }],
  ['CC(C', { problem: 'unbalancedBranch' }],
  ['C1CCC', { problem: 'unclosedRing' }],
  ['CC=', { problem: 'invalidSyntax' }],
  ['CC(=O)X', { problem: 'unexpectedCharacter' }],
  ['cco', { problem: 'invalidAromaticity' }],
])('refuses %s with %j', (text, error) => {
  expect(parseText(text)).toMatchObject({ errors: [error] });
});

it('refuses a SMILES beyond the length limit', () => {
  expect(parseText('C'.repeat(MAX_SMILES_LENGTH + 1))).toMatchObject({
    errors: [{ code: 'smilesTooLong' }],
  });
});
