import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import { FactTiles } from '@/src/features/molecule/components/FactTiles';
import { ResultChart } from '@/src/features/molecule/components/ResultChart';
import { SheetScene } from '@/src/features/molecule/components/SheetScene';
import { formatMolarEnergy } from '@/src/features/molecule/labels';
import type { ReactionEnthalpy } from '@/src/simulation/experiments/vibrations/reactionEnthalpy';

import { createLevelChart } from '../charts';
import { formatBalancedSides, formatEnthalpyPerFuel, type EquationSides } from '../substances';

const EXOTHERMIC_FACT = { label: 'Gives out heat', value: 'Exothermic' };
const ENDOTHERMIC_FACT = { label: 'Takes in heat', value: 'Endothermic' };

interface EnthalpyResultProps {
  result: ReactionEnthalpy;
  sides: EquationSides;
  onTitleChange: (title: string) => void;
}

/** The level diagram, and the terms of Hess's law. A term's row shows its molecule in 3D. */
export function EnthalpyResult({ result, sides, onTitleChange }: EnthalpyResultProps) {
  const [displayedSubstance, setDisplayedSubstance] = useState(sides.products[0]);
  const chart = useMemo(() => createLevelChart(result), [result]);
  const sideTexts = formatBalancedSides(sides, result);
  const equation = sideTexts.join(' → ');
  const enthalpyText = formatMolarEnergy(result.enthalpyKjPerMol, true);
  const fuelEnthalpyText = formatEnthalpyPerFuel(sides, result);
  const terms = [...result.reactants, ...result.products];

  useLayoutEffect(() => onTitleChange(equation), [onTitleChange, equation]);

  return (
    <>
      <SheetScene scene={displayedSubstance}>
        <Text variant="label" color="textMuted">
          {displayedSubstance.name}
        </Text>
      </SheetScene>
      <FactTiles
        facts={[
          { label: 'ΔH, all gases at 298 K', value: enthalpyText },
          result.enthalpyKjPerMol < 0 ? EXOTHERMIC_FACT : ENDOTHERMIC_FACT,
        ]}
      />
      {fuelEnthalpyText !== null && (
        <Text variant="label" color="textMuted">
          {`That is ${fuelEnthalpyText}.`}
        </Text>
      )}
      <ResultChart
        chart={chart}
        legend={sideTexts.map((label, index) => ({ label, color: chart.series[index].color }))}
        caption={`${equation} · ΔH = ${enthalpyText} (gases, 298 K)`}
        baseName="bondfire-reaction-energy"
        style={styles.chart}
      />
      <Text variant="caption" color="textMuted">
        Enthalpies of formation
      </Text>
      {[...sides.reactants, ...sides.products].map((substance, index) => (
        <ListRow
          key={substance.key}
          title={substance.name}
          detail={formatMolarEnergy(terms[index].formationEnthalpyKjPerMol, true)}
          isAccented={substance === displayedSubstance}
          onPress={() => setDisplayedSubstance(substance)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: 190 },
});
