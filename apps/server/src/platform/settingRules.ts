import type { Settings } from './settings';

export function googleClientIds(settings: Settings): string[] {
  return [
    settings.GOOGLE_WEB_CLIENT_ID,
    settings.GOOGLE_IOS_CLIENT_ID,
    settings.GOOGLE_ANDROID_CLIENT_ID,
  ].filter(id => id !== undefined);
}

function productionFaults(settings: Settings): (string | false)[] {
  const { PUBLIC_URL, SAMPLE_DATA, TRUST_PROXY } = settings;
  const required = [
    'DATABASE_URL',
    'OPERATOR_NAME',
    'OPERATOR_CONTACT',
  ] as const;
  return [
    ...required.map(name => !settings[name] && `${name} is required`),
    SAMPLE_DATA === 'on' && 'SAMPLE_DATA cannot be on in production',
    !!PUBLIC_URL &&
      new URL(PUBLIC_URL).protocol !== 'https:' &&
      'PUBLIC_URL must be an https:// address',
    TRUST_PROXY.some(range => range.endsWith('/0')) &&
      'TRUST_PROXY must not cover every address',
  ];
}

/** What is missing or unsafe, given the mode and the other settings. */
export function settingFaults(settings: Settings): string[] {
  return [
    googleClientIds(settings).length > 0 &&
      !settings.GOOGLE_JWKS_URL &&
      'GOOGLE_JWKS_URL is required with a Google client id',
    ...(['PUBLIC_URL', 'MAIL_FROM'] as const).map(
      name =>
        !!settings.SMTP_URL &&
        !settings[name] &&
        `${name} is required with SMTP_URL`
    ),
    ...(settings.mode === 'production' ? productionFaults(settings) : []),
  ].filter(fault => fault !== false);
}
