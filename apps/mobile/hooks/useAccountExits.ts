import { api, request } from '@/services/api';
import { saveFile } from '@/services/saveFile';
import { endSession } from '@/services/session';
import { useWrite, type Write } from './useWrite';

const EXPORT_TIMEOUT_MS = 60_000;
const SIGN_OUT_TIMEOUT_MS = 3000;

export function useExportAccount(): Write<void, void> {
  return useWrite(async () => {
    const data = await request({
      url: '/account/export',
      timeout: EXPORT_TIMEOUT_MS,
    });
    const json = JSON.stringify(data, null, 2);
    await saveFile('trayecto-mis-datos.json', json, 'application/json');
  });
}

/** Leaves this device clean even when the server cannot be told. */
export function useSignOut(): Write<void, void> {
  return useWrite(async () => {
    await request({
      method: 'POST',
      url: '/auth/logout',
      timeout: SIGN_OUT_TIMEOUT_MS,
    }).catch(() => undefined);
    await endSession();
  });
}

export function useDeleteAccount(): Write<void, void> {
  return useWrite(async () => {
    await api.delete('/account');
    await endSession();
  });
}
