import { describeRefusal } from '@/src/chemistry/editing';
import { formatAtomCount, formatCharge } from '@/src/chemistry/labels';
import type { SystemState } from '@/src/chemistry/system';
import { Notice } from '@/src/components/ui/Notice';
import { useWorkspaceStore } from '@/src/store/workspace';

import type { ImportRequest, RefusedImport } from '../hooks/useXyzImport';

/** A button that repeats the refused request with some changes. */
type Alternative = { label: string } & Partial<ImportRequest>;

const PLACE_BESIDE: Alternative = { label: 'Place beside', mode: 'placeBeside' };

interface RefusalNoticeProps {
  refused: RefusedImport;
  onRetry: (request: ImportRequest) => void;
}

/** Says why valid text does not fit the current system, and offers the requests that would. */
export function RefusalNotice({ refused, onRetry }: RefusalNoticeProps) {
  const system = useWorkspaceStore(state => state.system);
  const { cause, alternatives = [] } = explainRefusal(refused, system);

  return (
    <Notice
      tone="warning"
      title={describeRefusal(refused.refusal)}
      message={`${cause} Your structure is unchanged.`}
      actions={alternatives.map(({ label, ...changes }) => ({
        label,
        onPress: () => onRetry({ ...refused.request, ...changes }),
      }))}
    />
  );
}

function explainRefusal(
  { content, request, refusal }: RefusedImport,
  system: SystemState
): { cause: string; alternatives?: Alternative[] } {
  switch (refusal) {
    case 'overlap':
      return {
        cause: 'The new atoms overlap those in the Workspace.',
        alternatives: [PLACE_BESIDE],
      };
    case 'wouldBond':
      return {
        cause: 'At these coordinates the two would fuse.',
        alternatives: [PLACE_BESIDE, { label: 'Join them', mode: 'appendBonded' }],
      };
    case 'tooManyAtoms':
      return {
        cause: `This would add ${content.structure.elements.length} to your ${formatAtomCount(system.atoms.length)}.`,
      };
    case 'chargeOutOfRange':
    case 'negativeElectronCount':
      return {
        cause: `The total charge would be ${formatCharge(system.charge + content.charge)}.`,
      };
    default: {
      const { boxLength } =
        request.mode === 'replace' ? { ...system, ...content.settings } : system;
      return {
        cause: `The atoms do not fit in the ${boxLength} Å box.`,
        alternatives: [{ label: 'Continue without the box', disableBox: true }],
      };
    }
  }
}
