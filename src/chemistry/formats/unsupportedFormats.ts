/** Every signature is within this many characters of its file's start. */
const MAX_SIGNATURE_OFFSET = 5_000;

const SIGNATURES: readonly (readonly [formatName: string, signature: RegExp])[] = [
  ['an InChI', /^(InChI(Key)?=|[A-Z]{14}-[A-Z]{10}-[A-Z]\b)/],
  ['a web address', /^https?:\/\/\S+$/],
  ['a CAS number', /^\d{2,7}-\d\d-\d$/],
  ['a reaction', /^(\$RXN|[^\s<>]+>[^\s<>]*>[^\s<>]+$)/],
  ['MOL2 files', /^@<TRIPOS>/m],
  ['CIF files', /^(loop_|_cell[._]length_a|_atom_site[._])/m],
  ['XML files, such as CML and CDXML', /^<[?!a-z]/i],
  ['rich text', /^\{\\rtf/],
  ['PDF files', /^%PDF/],
  ['JSON', /^(\[\s*)?\{\s*"/],
  ['Turbomole files', /^\$coord\b/m],
  // These would pass as a table, and give wrong positions or too few atoms.
  ['MOPAC input', /^[ \t]*[A-Z][a-z]?([ \t]+-?\d*\.\d+[ \t]+[+-]?[01]){3}[ \t]*$/m],
  ['GAMESS input with symmetry', /\$DATA.*\r?\n.*\r?\n[ \t]*(C[INS]|DN|S2N|T[DH]?\b|OH\b)/i],
  ['coordinates in pm or nm', /\b([xyz]|coordinates|units?)[ ([/:=]{1,3}(in )?[pn]m\b/i],
  [
    'fractional coordinates',
    /\bfractional (atomic )?coordinates|\bx\/a\W+y\/b\b|ATOMIC_POSITIONS\W+(crystal|alat)/i,
  ],
  [
    'a Z-matrix',
    /^[ \t]*[A-Z][a-z]?\d*[ \t]*\r?\n[ \t]*[A-Z][a-z]?\d*[ \t,]+[A-Za-z]*1[ \t,]+[^\s,]+[ \t]*$/m,
  ],
];

/** Returns the name, for the user, of a format that can be recognised but not read. */
export function identifyUnsupportedFormat(text: string): string | undefined {
  const start = text.trim().slice(0, MAX_SIGNATURE_OFFSET);
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
}
