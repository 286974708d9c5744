import type { Page } from '@playwright/test';
import { button, field, pill } from './screen';

const inFront = (page: Page, testId: string) =>
  page
    .getByTestId(testId)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

export const total = (page: Page) => inFront(page, 'career-total');

/** The timeline's rows that are drawn, in no order: the list reuses them. */
export const rows = (page: Page) => inFront(page, 'career-record');

/** As the total's card writes it. */
export const days = (count: number) =>
  new RegExp(`^${String(count).replace(/\B(?=(\d{3})+$)/g, '\\.')}días? de`);

export const period = (
  startDate: string,
  endDate: string | null,
  fields: object = {}
) => ({
  type: 'service_period',
  schoolName: 'IES Alhambra',
  specialty: 'Matemáticas',
  startDate,
  endDate,
  ...fields,
});

export async function addRecords(teacher, ...records: object[]) {
  const added = [];
  for (const record of records)
    added.push(await teacher.post('/service-records', record));
  return added;
}

export async function syncAs(page: Page, practiceAccount: string) {
  await button(page, 'Probar más casos').click();
  await pill(page, practiceAccount).click();
  await button(page, /Sincronizar ahora|Reintentar/).click();
}

export async function fillPeriod(page: Page, start: string, end: string) {
  await field(page, 'Centro').fill('IES Alhambra');
  await field(page, 'Fecha de inicio').fill(start);
  await field(page, 'Fecha de fin').fill(end);
  await button(page, 'Guardar').click();
}
