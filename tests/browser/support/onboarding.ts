import {expect} from '@playwright/test';
import {addDaysTo, addMonthsTo, dayOf} from '@field/core/values/dates';
import {toTypedDate} from '@field/core/values/typedDates';
import {madeUpAadhaar} from '@field/server/sample/people';
import type {Phone} from './phone';

type Newcomer = {first: string; last: string; born: string; id: string; phone?: string};

export const WITH_CAMERA_AND_GPS = {
  permissions: ['camera', 'geolocation'],
  geolocation: {latitude: 24.7955, longitude: 84.9994, accuracy: 12},
};

export const branchToday = () => dayOf(Date.now(), 'Asia/Kolkata');

/** The digits of a date of birth that makes this age, well away from the birthday. */
export const bornAged = (age: number) =>
  toTypedDate(addDaysTo(addMonthsTo(branchToday(), -12 * age), -100), 'IN').replaceAll('/', '');

/** Someone who resembles nobody in the sample branch, nor any other newcomer. */
export const newcomer = (serial: number, details: Partial<Newcomer> = {}): Newcomer => ({
  first: `${'BDFGJKLMNP'[serial % 10]}oja`,
  last: `${'TVZQ'[Math.floor(serial / 10) % 4]}irkey`,
  born: bornAged(30),
  id: madeUpAadhaar(900_000 + serial),
  ...details,
});

export const atStep = (phone: Phone, step: number) =>
  expect(phone.page.getByRole('progressbar', {name: `Step ${step} of 4`})).toBeVisible();

export async function next(phone: Phone, step: number) {
  await phone.tap('Next');
  await atStep(phone, step);
}

export async function fillPersonal(phone: Phone, person: Newcomer) {
  await phone.field('First name').fill(person.first);
  await phone.field('Last name').fill(person.last);
  await phone.field('Date of birth').fill(person.born);
  await phone.choose('Female');
  await phone.field('Phone').fill(person.phone ?? '');
}

/** From the second step to the last. */
export async function fillCardAndAddress(phone: Phone, person: Newcomer) {
  await phone.field('Aadhaar number').fill(person.id);
  await next(phone, 3);
  await phone.field('Village').fill('Rampur');
  await phone.field('District').fill('Gaya');
  await next(phone, 4);
}

export async function fillWizard(phone: Phone, person: Newcomer) {
  await fillPersonal(phone, person);
  await next(phone, 2);
  await fillCardAndAddress(phone, person);
}

/** Needs the camera's permission. */
export async function photograph(phone: Phone, button = 'Camera') {
  await phone.button(button).click();
  await phone.page.waitForFunction(() => document.querySelector('video')?.videoWidth);
  await phone.button('Take photo').click();
  await expect(phone.button(/^Remove photo/)).toBeVisible();
}

export async function submit(phone: Phone) {
  await phone.tap('Submit');
  await expect(phone.button('Add another')).toBeVisible();
}

/** From Home to the new client's profile. */
export async function onboard(phone: Phone, person: Newcomer) {
  await phone.tap('New client');
  await fillWizard(phone, person);
  await submit(phone);
}

export const searchClients = (phone: Phone, query: string) =>
  phone.page.getByRole('searchbox', {name: 'Name, identifier or phone'}).fill(query);

export const cardOf = (phone: Phone, name: string) =>
  phone.page.getByRole('button').filter({has: phone.page.getByText(name, {exact: true})});
