import type { NumberedLine } from '../../xyz/frames';
import { splitTokens } from '../../xyz/tokens';
import { parseCode, type AtomEntry, type BondEntry, type TableEntries } from './entries';

const LINE_PREFIX = /^M\s+V30\s/;
const CONTINUATION_MARK = '-';

const WEDGES_BY_CODE: Record<number, BondEntry['wedge']> = { 1: 'wedgeUp', 3: 'wedgeDown' };

/** Returns the atom count and the bond count of the COUNTS statement. */
export function readV3000Counts(lines: readonly NumberedLine[]): number[] {
  const statement = readStatements(lines).find(({ text }) => text.startsWith('COUNTS'));
  return splitTokens(statement?.text ?? '')
    .slice(1)
    .map(parseCode);
}

/** `lines` runs from the counts line to the line before `M  END`. */
export function readV3000Entries(lines: readonly NumberedLine[]): TableEntries {
  const statements = readStatements(lines);
  const atomStatements = selectBlock(statements, 'ATOM');
  const atomIds = atomStatements.map(({ text }) => splitTokens(text)[0]);
  return {
    atoms: atomStatements.map(readAtom),
    bonds: selectBlock(statements, 'BOND').map(statement => readBond(statement, atomIds)),
  };
}

/** Removes each line's prefix, and joins a line that ends in a hyphen with the next. */
function readStatements(lines: readonly NumberedLine[]): NumberedLine[] {
  const statements: NumberedLine[] = [];
  for (const { line, text } of lines) {
    const previous: NumberedLine | undefined = statements[statements.length - 1];
    const content = text.replace(LINE_PREFIX, '');
    if (previous?.text.endsWith(CONTINUATION_MARK)) {
      previous.text = previous.text.slice(0, -1) + content;
    } else {
      statements.push({ line, text: content.trim() });
    }
  }
  return statements;
}

function selectBlock(statements: readonly NumberedLine[], name: string): NumberedLine[] {
  const texts = statements.map(({ text }) => splitTokens(text).join(' '));
  const beginIndex = texts.indexOf(`BEGIN ${name}`);
  return beginIndex === -1 ? [] : statements.slice(beginIndex + 1, texts.indexOf(`END ${name}`));
}

/** The fields are an id, the symbol, x, y, z, a map number and `KEY=value` properties. */
function readAtom(statement: NumberedLine): AtomEntry {
  const fields = splitTokens(statement.text);
  // −1 means a valence of zero.
  const valenceCode = readProperty(fields, 'VAL');
  return {
    ...statement,
    tokens: fields.slice(1, 5),
    formalCharge: readProperty(fields, 'CHG'),
    radicalCode: readProperty(fields, 'RAD'),
    valence: valenceCode === 0 ? null : Math.max(0, valenceCode),
  };
}

function readBond({ line, text }: NumberedLine, atomIds: readonly string[]): BondEntry {
  const fields = splitTokens(text);
  const [, type, firstId, secondId] = fields;
  return {
    line,
    atomIndices: [atomIds.indexOf(firstId), atomIds.indexOf(secondId)],
    typeCode: parseCode(type),
    wedge: WEDGES_BY_CODE[readProperty(fields, 'CFG')],
  };
}

function readProperty(fields: readonly string[], key: string): number {
  const prefix = `${key}=`;
  return parseCode(fields.find(field => field.startsWith(prefix))?.slice(prefix.length));
}
