import { sumAtomicNumbers } from '../electrons';
import type { ElementSymbol } from '../elements';
import { isValidCharge } from '../limits';
import { createStructure, type AtomRow } from '../structure';
import { createFailure } from '../xyz/errors';
import { validateGeometry } from '../xyz/validation';
import type { FormatError } from './errors';
import type { ReadResult, TextContent } from './types';

/** Validates the charge and the distances of `rows`, each of which comes from one of `sources`. */
export function createContent(
  rows: readonly AtomRow[],
  sources: readonly { line: number }[],
  properties: Pick<TextContent, 'format' | 'charge' | 'frameCount'>
): ReadResult {
  const structure = createStructure(rows);
  const lines = sources.map(({ line }) => line);
  const errors = [
    ...validateTotalCharge(properties.charge, structure.elements),
    ...validateGeometry(structure, lines),
  ];
  return errors.length > 0 ? createFailure(errors) : { ok: true, structure, ...properties };
}

export function validateTotalCharge(
  charge: number,
  elements: readonly ElementSymbol[]
): FormatError[] {
  if (!isValidCharge(charge)) {
    return [{ code: 'totalChargeOutOfRange', line: 1, charge }];
  }
  return charge > sumAtomicNumbers(elements)
    ? [{ code: 'negativeElectronCount', line: 1, charge }]
    : [];
}
