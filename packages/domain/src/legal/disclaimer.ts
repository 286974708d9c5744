export interface Disclaimer {
  version: string;
  title: string;
  text: string;
}

/**
 * A change to this text or to the legal sections needs a new version, which
 * every teacher is then asked to accept.
 */
export const DISCLAIMER: Disclaimer = {
  version: '2027-01',
  title: 'Aplicación independiente y no oficial',
  text: 'Trayecto es una aplicación independiente. No está afiliada a la Junta de Andalucía ni a ningún gobierno o administración, no cuenta con su respaldo y no actúa en su nombre. Lo que muestra no tiene validez oficial.',
};

/** Stands wherever the app could be taken for official, and in every export. */
export const SHORT_NOTICE =
  'Trayecto es independiente de la Junta de Andalucía y de cualquier gobierno. Esta información no tiene validez oficial.';
