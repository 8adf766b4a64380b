import { describeRefusal, type AdditionPlan } from '@/src/chemistry/editing';
import { formatAtomCount, formatCharge } from '@/src/chemistry/labels';
import type { LibraryCategory, LibraryEntry } from '@/src/chemistry/library';
import { normalizeName } from '@/src/chemistry/library/names';
import { CHARGE_RANGE, MAX_ATOM_COUNT } from '@/src/chemistry/limits';

/** Few users recognise a molecule larger than benzene by its formula. */
const MAX_FORMULA_LABEL_ATOM_COUNT = 12;

export const CATEGORY_LABELS: Readonly<Record<LibraryCategory, string>> = {
  everyday: 'Everyday',
  organic: 'Organic',
  ions: 'Ions',
  shapes: 'Shapes',
  acids: 'Acids and bases',
  salts: 'Salts',
  inorganic: 'Inorganic',
  elements: 'Elements',
  radicals: 'Radicals',
  biology: 'Biology',
  medicines: 'Medicines',
  flavours: 'Flavours',
  fuels: 'Fuels',
  explosives: 'Explosives',
};

/** Returns the formula and the synonyms. Those that contain `query` come first, to explain a match. */
export function describeEntry({ formula, synonyms }: LibraryEntry, query: string): string {
  const queryKey = normalizeName(query);
  const matches = synonyms.filter(synonym => normalizeName(synonym).includes(queryKey));
  const orderedSynonyms = [...new Set([...matches, ...synonyms])];
  return synonyms.length > 0 ? `${formula} · ${orderedSynonyms.join(', ')}` : formula;
}

/** Returns the formula of a small molecule, unless another of `entries` has it. Otherwise the name. */
export function formatShortLabel(entry: LibraryEntry, entries: readonly LibraryEntry[]): string {
  const isAmbiguous = entries.some(other => other !== entry && other.formula === entry.formula);
  return isAmbiguous || entry.atomCount > MAX_FORMULA_LABEL_ATOM_COUNT ? entry.name : entry.formula;
}

/** Returns the limit that `plan` would pass, with its figures, or `null`. */
export function describeLimit(plan: AdditionPlan, existingAtomCount: number): string | null {
  const { preparation, addedAtomCount, charge } = plan;
  if (preparation.ok) {
    return null;
  }
  switch (preparation.refusal) {
    case 'tooManyAtoms':
      return `That makes ${formatAtomCount(existingAtomCount + addedAtomCount)}. The limit is ${MAX_ATOM_COUNT}.`;
    case 'chargeOutOfRange':
      return `That makes a charge of ${formatCharge(charge)}. The limit is ±${CHARGE_RANGE.max}.`;
    default:
      return describeRefusal(preparation.refusal);
  }
}
