import { formatFormula } from '@/src/chemistry/formula';
import { formatAtomCount } from '@/src/chemistry/labels';
import { useWorkspaceStore } from '@/src/store/workspace';

import { formatSettings } from '../labels';
import { saveStructure } from '../savedStore';
import { NameDialog } from './NameDialog';

export function SaveDialog({ onClose }: { onClose: () => void }) {
  const system = useWorkspaceStore(state => state.system);
  const formula = formatFormula(system.atoms.map(atom => atom.element));

  return (
    <NameDialog
      title="Save structure"
      message={`${formula} · ${formatAtomCount(system.atoms.length)}\n${formatSettings(system)}`}
      confirmLabel="Save"
      onSubmit={name => saveStructure(name, system)}
      onClose={onClose}
    />
  );
}
