import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ListRow } from '@/src/components/ui/ListRow';
import { ModalWindow } from '@/src/components/ui/ModalWindow';
import { ShareSetupDialog } from '@/src/features/setup/components/ShareSetupDialog';
import { useDisplayedSetup } from '@/src/store/recording';
import { setSetupOptions } from '@/src/store/settings';

import type { RailAction } from './ActionRail';
import { ShareOptions } from './ShareOptions';
import type { ViewExportProps } from './ViewExport';

export type ModalName = 'menu' | 'share' | 'shareSetup';

interface WorkspaceModalProps extends ViewExportProps {
  name: ModalName;
  menuActions: readonly RailAction[];
  onChange: (name: ModalName | null) => void;
}

/** The modals that the action rail opens. One leads to the next, so they share a window. */
export function WorkspaceModal({ name, menuActions, onChange, ...viewProps }: WorkspaceModalProps) {
  const closeModal = () => onChange(null);

  function runAction(action: RailAction): void {
    closeModal();
    action.onPress();
  }

  return (
    <ModalWindow>
      <BottomSheet isOpen={name === 'menu'} title="More" onClose={closeModal}>
        {menuActions.map(action => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            accessibilityLabel={action.label}
            onPress={() => runAction(action)}
          />
        ))}
      </BottomSheet>
      <BottomSheet isOpen={name === 'share'} title="Share" onClose={closeModal}>
        <ShareOptions {...viewProps} onShareSetup={() => onChange('shareSetup')} />
      </BottomSheet>
      {name === 'shareSetup' && <DisplayedSetupDialog onClose={closeModal} />}
    </ModalWindow>
  );
}

function DisplayedSetupDialog({ onClose }: { onClose: () => void }) {
  return (
    <ShareSetupDialog
      setup={useDisplayedSetup()}
      onNoteChange={note => setSetupOptions({ note })}
      onClose={onClose}
    />
  );
}
