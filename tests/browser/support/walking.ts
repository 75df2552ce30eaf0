import {expect} from '@playwright/test';
import type {Phone} from './phone';

const METERS_PER_DEGREE = 111_195;
const START = {latitude: 24.79, longitude: 85, accuracy: 8};

export const WITH_LOCATION = {permissions: ['geolocation'], geolocation: START};

/** The place after so many meters of a walk that goes 600 m north and then turns east. */
export function placeAfter(meters: number) {
  const north = Math.min(meters, 600);
  const east = (meters - north) / Math.cos((START.latitude * Math.PI) / 180);
  return {
    ...START,
    latitude: START.latitude + north / METERS_PER_DEGREE,
    longitude: START.longitude + east / METERS_PER_DEGREE,
  };
}

/** Starts the day and walks in steps of 100 m, watching the distance on Home. */
export async function startAndWalk(phone: Phone, meters: number) {
  await phone.tap('Start Day');
  await phone.see('0 km so far');
  await phone.open('Path');
  await expect(phone.page.getByRole('img', {name: /^Path of/})).toBeVisible();
  await phone.backToHome();
  for (let walked = 100; walked <= meters; walked += 100) {
    await phone.context.setGeolocation(placeAfter(walked));
    await phone.see(`${walked / 1000} km so far`);
  }
}
