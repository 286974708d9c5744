import { expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { SAMPLE_PASSWORD, SAMPLE_TEACHERS } from './samples/teachers';

const { guest, withToken } = await testServer({ local: true });

it.each([SAMPLE_TEACHERS.permanent.email, SAMPLE_TEACHERS.substitute.email])(
  '%s has a match, both chains, a hint and a conversation',
  async email => {
    const { body } = await guest.post('/auth/login', {
      email,
      password: SAMPLE_PASSWORD,
    });
    const teacher = withToken(body.token);
    for (const url of [
      '/swap-offers?matchesOnly=true',
      '/swap-chains?length=3',
      '/swap-chains?length=4',
      '/conversations',
    ])
      expect(await teacher.getAll(url)).not.toEqual([]);
    expect((await teacher.get('/swap-offers/outlook')).body.hints).not.toEqual(
      []
    );
  }
);
