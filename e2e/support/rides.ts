import type { Page } from '@playwright/test';
import { addDays, weekdayOf } from '@trayecto/domain/common/day';
import { madridDay } from '@trayecto/domain/common/madrid';
import { button, field } from './screen';
import type { Teacher } from './teachers';

const today = madridDay(new Date());
export const NEXT_MONDAY = addDays(today, 8 - weekdayOf(today));

/** A name that no other test's route has. */
export const newSchool = () =>
  `Aula ${Math.random().toString(36).slice(2, 10)}`;

export const publishRoute = (driver: Teacher, changes: object = {}) =>
  driver.post('/routes', {
    originLabel: 'Baza',
    schoolName: newSchool(),
    municipality: '18098',
    direction: 'both',
    weekdays: [1, 2, 3, 4, 5],
    departTime: '07:30',
    returnTime: '14:45',
    seats: 3,
    costPerTrip: 2.5,
    stops: [
      { label: 'Baza', lat: 37.4907, lng: -2.7726, offsetMin: 0 },
      { label: 'Cúllar', lat: 37.5837, lng: -2.5774, offsetMin: 20 },
    ],
    ...changes,
  });

/** For next Monday's way out. With the driver, it is accepted too. */
export async function bookSeat(passenger: Teacher, route, driver?: Teacher) {
  const { id } = await passenger.post('/bookings', {
    routeId: route.id,
    stopId: route.stops[1].id,
    date: NEXT_MONDAY,
    direction: 'to_school',
  });
  await driver?.patch(`/bookings/${id}`, { state: 'accepted' });
}

export async function pickPlace(page: Page, label: string, name: string) {
  await field(page, label).fill(name);
  await button(page, new RegExp(`^${name} `))
    .first()
    .click();
}

export const confirmWith = (page: Page, label: string) =>
  button(page, label).last().click();
