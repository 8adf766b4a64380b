import { sumAtomicNumbers } from '../electrons';
import type { ElementSymbol } from '../elements';
import { isValidCharge } from '../limits';
import type { XyzError } from './errors';
import type { NumberedLine } from './frames';
import { parseNumber } from './tokens';

/** Matches `charge=-1`, `Charge = "+1"` and RDKit's `charge=-1=`, but not `partial_charge=0.4`. */
const CHARGE_FIELD = /\bcharge\s*=\s*["']?([^\s"'=,;)]*)/i;

/** Extended XYZ declares its columns as `name:type:width` triples. */
const PROPERTIES_FIELD = /\bProperties\s*=\s*"?(\S+)/i;
const PROPERTY = /\b(\w+):[a-z]:(\d+)/g;

/** Token indices within an atom line. y and z follow x. */
export interface ColumnLayout {
  elementIndex: number;
  xIndex: number;
}

export function parseColumnLayout(comment: string): ColumnLayout {
  const layout = { elementIndex: 0, xIndex: 1 };
  const properties = PROPERTIES_FIELD.exec(comment)?.[1].toLowerCase() ?? '';
  let columnIndex = 0;
  for (const [, name, width] of properties.matchAll(PROPERTY)) {
    if (name === 'species') {
      layout.elementIndex = columnIndex;
    } else if (name === 'pos') {
      layout.xIndex = columnIndex;
    }
    columnIndex += Number(width);
  }
  return layout;
}

/** `charge` is `null` when the comment has no `charge=N`, or when there is an error. */
export function parseCharge(
  { line, text }: NumberedLine,
  elements: readonly ElementSymbol[]
): { charge: number | null; errors: XyzError[] } {
  const token = CHARGE_FIELD.exec(text)?.[1];
  if (token === undefined) {
    return { charge: null, errors: [] };
  }
  const charge = parseNumber(token);
  if (charge === null || !isValidCharge(charge)) {
    return { charge: null, errors: [{ code: 'invalidCharge', line, token }] };
  }
  if (charge > sumAtomicNumbers(elements)) {
    return { charge: null, errors: [{ code: 'negativeElectronCount', line, charge }] };
  }
  return { charge, errors: [] };
}
