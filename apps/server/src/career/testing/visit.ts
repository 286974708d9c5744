import { readFile } from '../formats/readFile';
import { SyncFailure } from '../portal/failure';
import { fetchCareer } from '../portal/fetchCareer';

export const CREDENTIALS = { username: 'ana', password: 'secreta' };

/** The connector alone: each record as `type year`, or the failure's code. */
export async function visit(
  url: string,
  {
    origins = [] as string[],
    password = CREDENTIALS.password,
    signal = AbortSignal.timeout(30_000),
  } = {}
) {
  try {
    const records = await fetchCareer(
      {
        url,
        origins,
        signal,
        files: { read: readFile },
        onStage: async () => {},
      },
      { ...CREDENTIALS, password }
    );
    return records
      .map(({ type, startDate }) => `${type} ${startDate.slice(0, 4)}`)
      .sort();
  } catch (error) {
    if (error instanceof SyncFailure) return error.code;
    throw error;
  }
}

export const periods = (...years: number[]) =>
  years.map(year => `service_period ${year}`);
