import type { ColorName } from '@/constants/Colors';
import { findMoleculeNames } from '@/src/chemistry/library';
import { labelSpecies } from '@/src/chemistry/species';
import type { SampleSummary, SpeciesAmount } from '@/src/engine/recording/sample';

const SPECIES_COLORS: ColorName[] = [
  'orange',
  'teal',
  'purple',
  'gold',
  'accent',
  'pink',
  'success',
  'text',
];

export interface PlottedSpecies {
  key: string;
  label: string;
  color: ColorName;
}

/** Returns the most abundant species of a run, one per colour, in order of appearance. */
export function selectPlottedSpecies(summaries: readonly SampleSummary[]): PlottedSpecies[] {
  const totals = new Map<string, { species: SpeciesAmount; maxCount: number; countSum: number }>();
  for (const { amounts } of summaries) {
    for (const species of amounts) {
      const total = totals.get(species.key) ?? { species, maxCount: 0, countSum: 0 };
      total.maxCount = Math.max(total.maxCount, species.count);
      total.countSum += species.count;
      totals.set(species.key, total);
    }
  }
  const leadingTotals = [...totals.values()]
    .sort((a, b) => b.maxCount - a.maxCount || b.countSum - a.countSum)
    .slice(0, SPECIES_COLORS.length);
  const speciesList = [...totals.values()]
    .filter(total => leadingTotals.includes(total))
    .map(total => total.species);
  const labels = labelSpecies(speciesList, key => findMoleculeNames(key)?.name);
  return speciesList.map(({ key }, index) => ({
    key,
    label: labels[key],
    color: SPECIES_COLORS[index],
  }));
}

export function getSpeciesCount({ amounts }: SampleSummary, key: string): number {
  return amounts.find(amount => amount.key === key)?.count ?? 0;
}
