import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { syncInputSchema } from '@trayecto/domain/career/sync';
import { z } from '@trayecto/domain/common/zod';
import { confirm } from '@/services/feedback';
import { rememberedLogin, type PortalLogin } from '@/services/portalLogin';
import { useIsOnline } from './useIsOnline';
import { isRejection, type PortalSync } from './usePortalSync';
import { useForgetLogin, useRememberedUsername } from './useRememberedLogin';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

const schema = syncInputSchema
  .omit({ runId: true })
  .extend({ remember: z.boolean() });
type Values = z.infer<typeof schema>;

export interface SyncForm {
  form: SchemaForm<Values, Values>;
  rememberedUsername: string | null | undefined;
  submit: () => void;
}

/** Starts a sync with the login that is remembered, or else the one typed. */
export function useSyncForm(sync: PortalSync): SyncForm {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rememberedUsername = useRememberedUsername();
  const forget = useForgetLogin();
  const lastSent = useRef<PortalLogin>(null);
  const form = useSchemaForm(schema, {
    username: '',
    password: '',
    remember: false,
  });

  async function sendTyped({ remember, ...login }: Values): Promise<void> {
    const repeatsRejected =
      isRejection(sync.state) &&
      lastSent.current?.username === login.username &&
      lastSent.current.password === login.password;
    const isMeant =
      !repeatsRejected ||
      (await confirm({
        title: t('career.sync.sameTitle'),
        message: t('career.sync.sameMessage'),
        confirmLabel: t('career.sync.sameConfirm'),
        cancelLabel: t('career.sync.sameCancel'),
      }));
    if (!isMeant) return;
    lastSent.current = login;
    sync.start(login, remember);
  }

  async function sendRemembered(): Promise<void> {
    const login = await rememberedLogin();
    if (!login) return forget.run();
    // If the portal rejects it, only the password has to be typed again.
    form.field('username').onChange(login.username);
    lastSent.current = login;
    sync.start(login, false);
  }

  return {
    form,
    rememberedUsername,
    submit() {
      if (!isOnline) return;
      if (rememberedUsername) void sendRemembered();
      else form.handle(sendTyped)();
    },
  };
}
