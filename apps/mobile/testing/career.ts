import { randomUUID } from 'node:crypto';
import { ACCOUNT } from './account';
import { launchApp, storeSession } from './launch';
import { answerRequests } from './requests';

export const serviceRecord = (
  startDate: string,
  endDate: string | null,
  fields: object = {}
) => ({
  id: randomUUID(),
  type: 'service_period',
  schoolName: '41011129 - I.E.S. Pablo Picasso',
  specialty: '',
  startDate,
  endDate,
  source: 'sync',
  missingSince: null,
  adjustment: null,
  ...fields,
});

export const syncRun = (fields: object = {}) => ({
  id: 'run',
  uid: ACCOUNT.uid,
  startedAt: '2027-01-07T10:00:00.000Z',
  finishedAt: null,
  status: 'ok',
  stage: 'saving',
  added: 0,
  updated: 0,
  missing: 0,
  errorCode: null,
  changes: [],
  ...fields,
});

export const noAnswer = () => {
  throw new Error('Network Error');
};

/** Starts the app on a career screen, over an empty history unless told otherwise. */
export async function launchCareer(path: string, answers: object = {}) {
  const made = answerRequests({
    'GET /account': ACCOUNT,
    'GET /service-records/all': { items: [] },
    'GET /sync-runs': { items: [], nextCursor: null },
    'GET /sync/options': { available: true, practiceAccounts: [] },
    ...answers,
  });
  await storeSession();
  launchApp(path);
  return (call: string) => made.filter(request => request.call === call);
}
