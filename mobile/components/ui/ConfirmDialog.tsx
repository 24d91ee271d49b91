import type { ComponentProps } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { Dialog } from './Dialog';
import { ErrorNotice } from './Notice';

interface ConfirmDialogProps extends Omit<ComponentProps<typeof Dialog>, 'action' | 'isOpen'> {
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
}

/** Open while mounted. It closes when `onConfirm` succeeds, and otherwise shows the error. */
export function ConfirmDialog({
  confirmLabel,
  isDestructive,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  const { run, isPending, errorMessage } = useAsyncAction(async () => {
    await onConfirm();
    dialogProps.onClose();
  });
  const variant = isDestructive ? 'destructive' : 'primary';
  return (
    <Dialog
      {...dialogProps}
      isOpen
      action={{ label: confirmLabel, variant, isPending, onPress: run }}
    >
      {children}
      <ErrorNotice message={errorMessage} />
    </Dialog>
  );
}
