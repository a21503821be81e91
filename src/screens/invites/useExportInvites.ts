import { useDevice } from '@/contexts/DeviceContext';
import { type Action, useAction } from '@/hooks/useAction';
import { exportInvites } from '@/services/members';

export function useExportInvites(): Action<[codes: string[]]> {
  const { fileSharer } = useDevice();
  return useAction(async (codes) => fileSharer.shareFile(await exportInvites(codes)));
}
