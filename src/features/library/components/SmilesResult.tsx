import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { describeFormatError } from '@/src/chemistry/formats';
import { findMoleculeNames } from '@/src/chemistry/library';
import type { ChargedStructure } from '@/src/chemistry/structure';
import { perceiveTopology } from '@/src/chemistry/topology';
import { Notice } from '@/src/components/ui/Notice';
import { useEngineTask } from '@/src/context/useEngineTask';

import { MoleculeRow, type SelectionProps } from './MoleculeRow';

interface SmilesResultProps extends SelectionProps {
  smiles: string;
}

/** The search result for a SMILES that no entry has. The engine builds it. */
export function SmilesResult(props: SmilesResultProps) {
  const notation = useMemo(() => ({ smiles: props.smiles }), [props.smiles]);
  const build = useEngineTask('buildMolecule', notation);

  if (build.status === 'failed') {
    return (
      <Notice
        tone="error"
        title="This SMILES could not be built"
        message="The simulation is not available."
        actions={[{ label: 'Retry', onPress: build.retry }]}
        style={styles.notice}
      />
    );
  }
  if (build.status !== 'succeeded') {
    return <Notice title="Building this SMILES in 3D…" style={styles.notice} />;
  }
  if (!build.result.ok) {
    const { message, hint } = describeFormatError(build.result.errors[0]);
    const title = message.replace(/^Line 1/, 'SMILES');
    return <Notice tone="warning" title={title} message={hint} style={styles.notice} />;
  }
  const { structure, charge } = build.result;
  return <BuiltRow structure={structure} charge={charge} {...props} />;
}

function BuiltRow({ smiles, structure, charge, ...props }: SmilesResultProps & ChargedStructure) {
  const { molecules } = useMemo(() => perceiveTopology(structure, charge), [structure, charge]);
  const formula = molecules.map(molecule => molecule.label).join(' + ');
  const names = molecules.length === 1 ? findMoleculeNames(molecules[0].key) : undefined;

  return (
    <MoleculeRow
      molecule={{ name: smiles, formula, structure, charge }}
      description={`${formula} · ${names?.name ?? 'from SMILES'}`}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.sm },
});
