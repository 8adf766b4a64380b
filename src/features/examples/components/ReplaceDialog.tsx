import { ConfirmDialog } from '@/src/components/ui/ConfirmDialog';

interface ReplaceDialogProps {
  /** Names what replaces the Workspace's atoms. */
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ReplaceDialog({ title, ...props }: ReplaceDialogProps) {
  return (
    <ConfirmDialog
      isOpen
      title="Replace your atoms?"
      message={`“${title}” takes the place of what is in the Workspace. Undo brings it back.`}
      confirmLabel="Replace"
      {...props}
    />
  );
}
