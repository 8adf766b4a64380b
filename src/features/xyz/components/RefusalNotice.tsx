import { describeRefusal } from '@/src/chemistry/editing';
import { formatAtomCount } from '@/src/chemistry/labels';
import type { SystemState } from '@/src/chemistry/system';
import { Notice } from '@/src/components/ui/Notice';
import { useWorkspaceStore } from '@/src/store/workspace';

import type { ImportRequest, RefusedImport } from '../hooks/useXyzImport';

interface RefusalNoticeProps {
  refused: RefusedImport;
  onRetry: (request: ImportRequest) => void;
}

/** Says why valid XYZ does not fit the current system, and offers a request that would. */
export function RefusalNotice({ refused, onRetry }: RefusalNoticeProps) {
  const system = useWorkspaceStore(state => state.system);
  const { cause, alternative } = explainRefusal(refused, system);

  return (
    <Notice
      tone="warning"
      title={describeRefusal(refused.refusal)}
      message={`${cause} Your structure is unchanged.`}
      actions={
        alternative && [{ label: alternative.label, onPress: () => onRetry(alternative.request) }]
      }
    />
  );
}

function explainRefusal(
  { parsed, request, refusal }: RefusedImport,
  system: SystemState
): { cause: string; alternative?: { label: string; request: ImportRequest } } {
  if (refusal === 'overlap') {
    return {
      cause: 'The new atoms overlap those in the Workspace.',
      alternative: { label: 'Place beside', request: { ...request, mode: 'placeBeside' } },
    };
  }
  if (refusal === 'tooManyAtoms') {
    const addedCount = parsed.structure.elements.length;
    return {
      cause: `This would add ${addedCount} to your ${formatAtomCount(system.atoms.length)}.`,
    };
  }
  return {
    cause: `The atoms do not fit in the ${system.boxLength} Å box.`,
    alternative: { label: 'Continue without the box', request: { ...request, disableBox: true } },
  };
}
