import { router } from 'expo-router';

export function openRecord(id: string): void {
  router.push({ pathname: '/career/[id]', params: { id } });
}

/** Closes whatever is stacked on the tabs, wherever it was opened from. */
export function showHistory(): void {
  router.dismissTo('/career');
}
