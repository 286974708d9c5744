import Constants from 'expo-constants';
import { answerRequests } from '@/testing/requests';
import { api } from './api';
import { serverAddress } from './serverAddress';

const configure = expoConfig => Object.assign(Constants, { expoConfig });

afterEach(() => {
  globalThis.__DEV__ = true;
});

it('reaches the machine that serves the bundle while developing', () => {
  configure({ hostUri: 'portatil.test:8081' });
  expect(serverAddress()).toBe('http://portatil.test:3000');
});

it('takes an HTTPS address in a release build', () => {
  globalThis.__DEV__ = false;
  configure({ extra: { apiUrl: 'https://api.example.test' } });
  expect(serverAddress()).toBe('https://api.example.test');
});

it.each(['http://api.example.test', undefined])(
  'sends nothing to %s from a release build',
  async apiUrl => {
    globalThis.__DEV__ = false;
    configure({ extra: { apiUrl } });
    const made = answerRequests({});
    await expect(api.post('/auth/login')).rejects.toMatchObject({
      code: 'NO_SERVER',
    });
    expect(made).toEqual([]);
  }
);
