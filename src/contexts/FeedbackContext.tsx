import { createContext, useCallback, useState, type PropsWithChildren } from 'react';
import { ConfirmDialog, type ConfirmOptions } from '@/components/ui/ConfirmDialog';
import { Toast, type ToastMessage } from '@/components/ui/Toast';
import { useRequiredContext } from './useRequiredContext';

type ShowToast = (text: string, tone?: ToastMessage['tone']) => void;
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ToastContext = createContext<ShowToast | undefined>(undefined);
const ConfirmContext = createContext<Confirm | undefined>(undefined);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** The returned function opens a dialog and resolves with true if the user confirms. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function FeedbackProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastMessage>();
  const [dialog, setDialog] = useState<{
    options: ConfirmOptions;
    resolve(isConfirmed: boolean): void;
  }>();

  const showToast = useCallback<ShowToast>(
    (text, tone = 'success') => setToast({ text, tone }),
    [],
  );
  const hideToast = useCallback(() => setToast(undefined), []);
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setDialog({ options, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean) {
    dialog?.resolve(isConfirmed);
    setDialog(undefined);
  }

  return (
    <ToastContext value={showToast}>
      <ConfirmContext value={confirm}>
        {children}
        {dialog && <ConfirmDialog {...dialog.options} onClose={closeDialog} />}
        {toast && <Toast message={toast} onHide={hideToast} />}
      </ConfirmContext>
    </ToastContext>
  );
}
