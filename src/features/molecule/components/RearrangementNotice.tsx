import type { Topology } from '@/src/chemistry/topology';
import { Notice } from '@/src/components/ui/Notice';

interface RearrangementNoticeProps {
  /** Of one molecule. */
  initial: Topology;
  relaxed: Topology;
}

/** Warns when relaxation made another species, as it does of a zwitterion without its water. */
export function RearrangementNotice({ initial, relaxed }: RearrangementNoticeProps) {
  if (relaxed.molecules[0].key === initial.molecules[0].key) {
    return null;
  }
  const products = relaxed.molecules.map(molecule => molecule.label).join(' + ');
  return (
    <Notice
      tone="warning"
      title="Not stable on its own"
      message={`As a gas it turns into ${products}, which these results describe.`}
    />
  );
}
