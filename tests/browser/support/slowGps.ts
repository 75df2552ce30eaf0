import type {Phone} from './phone';

/** From now on the GPS is silent, but for the fixes sent with the returned function. */
export async function slowGps({context, page}: Phone) {
  await context.grantPermissions(['geolocation']);
  const watchers = await page.evaluateHandle(() => {
    const all: (PositionCallback | undefined)[] = [];
    navigator.geolocation.watchPosition = report => all.push(report);
    navigator.geolocation.clearWatch = id => void (all[id - 1] = undefined);
    return all;
  });
  return async (latitude: number) => {
    await page.waitForFunction(all => all.some(Boolean), watchers);
    const position: any = {coords: {latitude, longitude: 85, accuracy: 9}};
    await watchers.evaluate((all, fix) => all.forEach(report => report?.(fix)), position);
  };
}
