import { type ReactElement, type ReactNode, useEffect, useId, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '@/contexts/createRequiredContext';
import { SPACING } from '@/theme/metrics';

import { type Toast, type ToastPosition, ToastView } from './ToastView';
import { announceText } from './useAnnouncement';

const TOAST_DURATION_MS = 4000;

interface ToastState {
  toast: Toast | null;
  activeOutletId: string | undefined;
  setOutletIds: (update: (ids: string[]) => string[]) => void;
}

/** Confirms something that succeeded. An error stays on the screen, in an ErrorNotice. */
const [ToastContext, useShowToast] =
  createRequiredContext<(toast: Toast | null) => void>('ToastContext');
export { useShowToast };

const [ToastStateContext, useToastState] = createRequiredContext<ToastState>('ToastStateContext');

/** The outlet that mounted last shows the toast, so an open sheet never covers it. */
export function ToastOutlet(position: ToastPosition): ReactElement | null {
  const id = useId();
  const showToast = useShowToast();
  const { toast, activeOutletId, setOutletIds } = useToastState();
  useEffect(() => {
    setOutletIds((ids) => [...ids, id]);
    return () => setOutletIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOutletIds]);
  if (!toast || activeOutletId !== id) return null;
  return <ToastView toast={toast} position={position} onDismiss={() => showToast(null)} />;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const bottom = useSafeAreaInsets().bottom + SPACING.md;
  const activeOutletId = outletIds.at(-1);
  const state = useMemo(() => ({ toast, activeOutletId, setOutletIds }), [toast, activeOutletId]);

  useEffect(() => {
    if (!toast) return;
    announceText(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
      {toast && !activeOutletId && (
        <ToastView toast={toast} position={{ bottom }} onDismiss={() => setToast(null)} />
      )}
    </ToastContext>
  );
}
