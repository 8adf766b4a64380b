import type { NumberedLine } from '../../xyz/frames';
import { splitTokens } from '../../xyz/tokens';
import { parseCode, type AtomEntry, type BondEntry, type TableEntries } from './entries';

const FIELD_WIDTH = 3;

/** The atom block's charge field is 4 minus the charge. 4 itself means a radical, and 0 neutral. */
const RADICAL_CHARGE_CODE = 4;
const DOUBLET_RADICAL_CODE = 2;
const ZERO_VALENCE_CODE = 15;

const WEDGES_BY_CODE: Record<number, BondEntry['wedge']> = { 1: 'wedgeUp', 6: 'wedgeDown' };

const PROPERTY_LINE = /^M\s+(CHG|RAD)\b/;

/** The next line is the text that is drawn in place of this atom's symbol, such as `NO2`. */
const ALIAS_LINE = /^A\s+(\d+)$/;

/** Returns the atom count and the bond count of the counts line. */
export function readV2000Counts(lines: readonly NumberedLine[]): number[] {
  return splitIntegers(lines[0].text);
}

/** `lines` runs from the counts line to the line before `M  END`. */
export function readV2000Entries(lines: readonly NumberedLine[]): TableEntries {
  const [atomCount, bondCount] = readV2000Counts(lines);
  const blockLines = lines.slice(1).filter(({ text }) => !/^[A-Z]/.test(text));
  const atoms = blockLines.slice(0, atomCount).map(readAtom);
  const bonds = blockLines.slice(atomCount, atomCount + bondCount).map(readBond);

  const propertyLines = lines.filter(({ text }) => PROPERTY_LINE.test(text));
  // Any property line supersedes every charge and radical of the atom block.
  if (propertyLines.length > 0) {
    atoms.forEach(atom => Object.assign(atom, { formalCharge: 0, radicalCode: 0 }));
  }
  propertyLines.forEach(({ text }) => applyProperty(atoms, text));
  applyAliases(atoms, lines);
  return { atoms, bonds };
}

/** The fields are x, y, z, symbol, isotope, charge, parity, H count, stereo care and valence. */
function readAtom(numberedLine: NumberedLine): AtomEntry {
  const fields = splitTokens(numberedLine.text);
  const chargeCode = parseCode(fields[5]);
  const valenceCode = parseCode(fields[9]);
  return {
    ...numberedLine,
    tokens: [...fields.slice(3, 4), ...fields.slice(0, 3)],
    formalCharge: chargeCode === 0 ? 0 : RADICAL_CHARGE_CODE - chargeCode,
    radicalCode: chargeCode === RADICAL_CHARGE_CODE ? DOUBLET_RADICAL_CODE : 0,
    valence: valenceCode === 0 ? null : valenceCode % ZERO_VALENCE_CODE,
  };
}

function readBond({ line, text }: NumberedLine): BondEntry {
  const [first, second, typeCode, stereoCode] = splitIntegers(text);
  return {
    line,
    atomIndices: [first - 1, second - 1],
    typeCode,
    wedge: WEDGES_BY_CODE[stereoCode],
  };
}

/** The line is `M  CHG` or `M  RAD`, a count, and pairs of an atom number and a value. */
function applyProperty(atoms: AtomEntry[], text: string): void {
  const [, name, , ...pairs] = splitTokens(text);
  for (let index = 0; index < pairs.length; index += 2) {
    const atom: AtomEntry | undefined = atoms[parseCode(pairs[index]) - 1];
    if (atom !== undefined) {
      atom[name === 'CHG' ? 'formalCharge' : 'radicalCode'] = parseCode(pairs[index + 1]);
    }
  }
}

/** An abbreviated group then fails as an unknown element. Its placeholder would pass as a carbon. */
function applyAliases(atoms: AtomEntry[], lines: readonly NumberedLine[]): void {
  for (let index = 1; index < lines.length; index++) {
    const atomNumber = parseCode(ALIAS_LINE.exec(lines[index - 1].text)?.[1]);
    const atom: AtomEntry | undefined = atoms[atomNumber - 1];
    if (atom !== undefined) {
      atom.tokens[0] = lines[index].text;
    }
  }
}

/** The first two fields touch when the second has three digits, as in ` 99100`. */
function splitIntegers(text: string): number[] {
  const [first = '', ...others] = splitTokens(text);
  const leadingFields =
    first.length > FIELD_WIDTH
      ? [first.slice(0, -FIELD_WIDTH), first.slice(-FIELD_WIDTH)]
      : [first];
  return [...leadingFields, ...others].map(parseCode);
}
