import { useMemo, useState } from 'react';

import { computeMolarMass } from '@/src/chemistry/formula';
import { formatAtomCount, formatCharge } from '@/src/chemistry/labels';
import { findMoleculeNames } from '@/src/chemistry/library';
import type { Subsystem } from '@/src/chemistry/subsystem';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { useEngineTask } from '@/src/context/useEngineTask';

import { useVibrations } from '../hooks/useVibrations';
import { formatMolarEnergy } from '../labels';
import { AnalysisSheet, type AnalysisSheetHostProps } from './AnalysisSheet';
import { FactTiles } from './FactTiles';
import { FailureNotice } from './FailureNotice';
import { RearrangementNotice } from './RearrangementNotice';
import { ShapeRow } from './ShapeRow';
import { SheetScene } from './SheetScene';
import { SkeletonPanel } from './SkeletonPanel';
import { VibrationsPanel } from './VibrationsPanel';

const TABS = [
  { value: 'facts', label: 'Facts' },
  { value: 'vibrations', label: 'Vibrations' },
] as const;

interface MoleculeSheetProps extends AnalysisSheetHostProps {
  /** One molecule. */
  subsystem: Subsystem;
}

/** The card of a molecule, which the 3D view shows alone. */
export function MoleculeSheet({ subsystem, ...sheetProps }: MoleculeSheetProps) {
  const { structure, topology } = subsystem;
  const [molecule] = topology.molecules;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('facts');
  const drawingInput = useMemo(() => ({ structure, molecule }), [structure, molecule]);
  const drawingTask = useEngineTask('drawSkeleton', drawingInput);
  const { state, scene } = useVibrations(subsystem);
  const { result, failure } = state;

  const names = findMoleculeNames(molecule.key);
  const subtitle = names
    ? [molecule.label, ...names.synonyms.slice(0, 1)].join(' · ')
    : formatAtomCount(structure.elements.length);
  const placeholder = failure ? '–' : '…';
  const facts = [
    { label: 'Molar mass', value: `${computeMolarMass(structure.elements).toFixed(2)} g/mol` },
    // The dipole of an ion depends on the choice of origin.
    molecule.charge === 0
      ? { label: 'Dipole', value: result ? `${result.dipoleDebye.toFixed(1)} D` : placeholder }
      : { label: 'Charge', value: formatCharge(molecule.charge) },
    {
      label: 'ΔfH° (gas)',
      spokenLabel: 'Enthalpy of formation of the gas',
      value: result ? formatMolarEnergy(result.formationEnthalpyKjPerMol, true) : placeholder,
    },
  ];

  return (
    <AnalysisSheet
      {...sheetProps}
      isExpanded
      title={names?.name ?? molecule.label}
      subtitle={subtitle}
    >
      <SheetScene scene={scene} showLonePairs={tab === 'facts'} />
      <SegmentedControl accessibilityLabel="Card" options={TABS} value={tab} onChange={setTab} />
      <RearrangementNotice initial={topology} relaxed={scene.topology} />
      {tab === 'facts' ? (
        <>
          <SkeletonPanel task={drawingTask} />
          <ShapeRow scene={scene} isRelaxed={result !== undefined} />
          {failure && <FailureNotice {...failure} />}
        </>
      ) : (
        <VibrationsPanel state={state} />
      )}
      <FactTiles facts={facts} />
    </AnalysisSheet>
  );
}
