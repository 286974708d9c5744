import type { Page } from '@playwright/test';

type Name = string | RegExp;

// Screens stay in the page behind the one in front, hidden from these.
export const text = (page: Page, words: Name) =>
  page
    .getByText(words)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

export const button = (page: Page, name: Name) =>
  page.getByRole('button', { name });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const pill = (page: Page, name: Name) =>
  page.getByRole('radio', { name });

export const heading = (page: Page, name: Name) =>
  page.getByRole('heading', { name });

export const openTab = (page: Page, name: Name) =>
  page.getByRole('tab', { name }).click();
