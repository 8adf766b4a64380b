import { perceiveLibraryEntry, perceiveSmiles } from '@/test/support/topology';

it.each([
  ['CO', 'CH₃OH'],
  ['CCO', 'C₂H₅OH'],
  ['COC', 'CH₃OCH₃'],
  ['CC=O', 'CH₃CHO'],
  ['[O-]C=O', 'HCOO⁻'],
  ['CCOC(C)=O', 'CH₃COOC₂H₅'],
  ['CC(O)C(O)=O', 'CH₃CH(OH)COOH'],
  ['OC(=O)CCCCC(O)=O', 'HOOC(CH₂)₄COOH'],
  ['CCCC', 'C₄H₁₀'],
  ['CC(C)C', '(CH₃)₃CH'],
  ['C=C', 'C₂H₄'],
  ['C=CC', 'CH₃CH=CH₂'],
  ['C1CC1', 'C₃H₆'],
  ['Oc1ccccc1', 'C₆H₅OH'],
  ['OCC(O)C(O)C(O)C(O)C=O', 'C₆H₁₂O₆'],
  ['[NH3+]CC([O-])=O', 'NH₃⁺CH₂COO⁻'],
  ['C[N+](=O)[O-]', 'CH₃NO₂'],
  ['CCN(CC)CC', '(C₂H₅)₃N'],
  ['c1ccccc1P(c1ccccc1)c1ccccc1', '(C₆H₅)₃P'],
  ['c1ccccc1[N+]#N', 'C₆H₅N₂⁺'],
  ['CN=[N+]=[N-]', 'CH₃N₃'],
  ['CN(C)N', '(CH₃)₂NNH₂'],
  ['C#N', 'HCN'],
  ['N=C=O', 'HNCO'],
  ['OC#N', 'HOCN'],
  ['[S-]C#N', 'SCN⁻'],
  ['OC([O-])=O', 'HCO₃⁻'],
  ['[NH3+][BH3-]', 'NH₃BH₃'],
  ['NO', 'NH₂OH'],
  ['[NH4+]', 'NH₄⁺'],
  ['[O-]S([O-])(=O)=O', 'SO₄²⁻'],
  ['[OH]', 'OH•'],
  ['[OH-]', 'OH⁻'],
])('labels %s as %s', (smiles, expected) => {
  expect(perceiveSmiles(smiles).map(molecule => molecule.label)).toEqual([expected]);
});

it.each([
  ['Sodium chloride', 'NaCl'],
  ['Sodium hydroxide', 'NaOH'],
  ['Sodium carbonate', 'Na₂CO₃'],
  ['Sodium sulfite', 'Na₂SO₃'],
  ['Sodium acetate', 'CH₃COONa'],
  ['cis-But-2-ene', 'cis-CH₃CH=CHCH₃'],
  ['trans-But-2-ene', 'trans-CH₃CH=CHCH₃'],
])('labels the geometry of %s as %s', (name, expected) => {
  expect(perceiveLibraryEntry(name).molecules.map(molecule => molecule.label)).toEqual([expected]);
});
