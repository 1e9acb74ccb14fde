import { planRoute } from '@hallway/core';

import { buildExhibition, buildRoute } from '../../dev/memory-api/factories';
import { advanceTime, launchSignedIn } from '../../dev/testing/testPhone';
import { selectIsOffline } from './connectivity/connectivitySlice';
import { PLAN_TIMEOUT_MS, requestPlan } from './requestPlan';
import { getDayOptions } from './userData/routes';

const exhibition = buildExhibition();
const options = getDayOptions(buildRoute());
const devicePlan = planRoute(options, [exhibition]);

async function launchWithNewerCatalog() {
  const phone = await launchSignedIn();
  phone.api.addExhibitions({ ...exhibition, extraClosedDates: [options.date] });
  return phone;
}

test('online, the plan comes from the server’s current data', async () => {
  const phone = await launchWithNewerCatalog();

  const plan = await phone.dispatch(requestPlan(options, [exhibition]));

  expect(plan.stops).toEqual([]);
});

test('offline, the plan comes from the cached data', async () => {
  const phone = await launchWithNewerCatalog();
  await phone.setConnected(false);

  expect(await phone.dispatch(requestPlan(options, [exhibition]))).toEqual(devicePlan);
});

test('when the server fails, the plan comes from the cached data', async () => {
  const phone = await launchWithNewerCatalog();
  phone.api.failRequests({ fault: { status: 500 } });

  expect(await phone.dispatch(requestPlan(options, [exhibition]))).toEqual(devicePlan);
});

test('a slow server is not waited for and does not count as offline', async () => {
  const phone = await launchWithNewerCatalog();
  phone.api.holdResponses();

  const plan = phone.dispatch(requestPlan(options, [exhibition]));
  await advanceTime(PLAN_TIMEOUT_MS);

  expect(await plan).toEqual(devicePlan);
  expect(phone.select(selectIsOffline)).toBe(false);
});
