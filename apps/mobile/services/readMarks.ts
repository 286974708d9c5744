import { accountStorage } from './accountStorage';

const KEY = 'read-bulletins';
const KEPT_MARKS = 2000;

/** The ids of the calls and news opened on this device, latest first. */
export async function loadReadMarks(uid: string): Promise<string[]> {
  return (await accountStorage(uid).getItem(KEY))?.split(' ') ?? [];
}

export function withReadMarks(marks: string[], ids: string[]): string[] {
  return [...new Set([...ids, ...marks])].slice(0, KEPT_MARKS);
}

export function saveReadMarks(uid: string, marks: string[]): Promise<void> {
  return accountStorage(uid).setItem(KEY, marks.join(' '));
}
