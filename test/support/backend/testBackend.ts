import { CALLABLE_HANDLERS } from '@tidystamp/functions/callableHandlers';
import { listRecords } from '@tidystamp/functions/database/reads';
import { runSlotJob } from '@tidystamp/functions/slots/runSlotJob';
import { deleteApp } from 'firebase-admin/app';
import * as logger from 'firebase-functions/logger';
import { clearDatabase } from '../../../dev/backend/emulatorApi';
import { createDevelopmentDependencies } from '../../../dev/functions/createDevelopmentDependencies';
import { initializeAdminApp } from '../../../dev/functions/initializeAdminApp';
import { FUNCTIONS_TEST_PROJECT_ID } from './emulatorProjects';

// Importing this module gives each test of the file an empty database, new stand-ins and a clock
// at `getTestTime('09:00')`. Handlers run in the test's process, so concurrent calls do overlap.

jest.mock('firebase-functions/logger');

const app = initializeAdminApp(FUNCTIONS_TEST_PROJECT_ID);

/** A test may replace any property until it ends. */
export const dependencies = createDevelopmentDependencies(app);
export const { database, auth } = dependencies;
export { logger };

/** A UTC time on Monday, 2027-03-01, or `dayOffset` days later. */
export function getTestTime(time, dayOffset = 0) {
  return new Date(Date.parse(`2027-03-01T${time}Z`) + dayOffset * 86_400_000);
}

export function setCurrentTime(now) {
  dependencies.getCurrentTime = () => now;
}

export async function resetBackend() {
  await clearDatabase(FUNCTIONS_TEST_PROJECT_ID);
  Object.assign(dependencies, createDevelopmentDependencies(app));
  setCurrentTime(getTestTime('09:00'));
}

export function createCaller(authData) {
  return {
    authData,
    callFunction: (name, data = {}) =>
      CALLABLE_HANDLERS[name]({ auth: authData, data }, dependencies),
  };
}

export const signedOutCaller = createCaller(undefined);

export function runSlotJobAt(now) {
  setCurrentTime(now);
  return runSlotJob(dependencies);
}

export function getPushMessages() {
  return dependencies.pushSender.pushMessages;
}

export function readCollection(collectionName) {
  return listRecords(database[collectionName]);
}

export async function readRecord(collectionName, id) {
  return (await database[collectionName].doc(id).get()).data();
}

export function readSlots() {
  return listRecords(database.slots.orderBy('dueStart'));
}

/** Every document's data and update time by path: two equal results prove that nothing was written. */
export async function readAllDocuments() {
  const collections = await database.firestore.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  return Object.fromEntries(
    results
      .flatMap(({ docs }) => docs)
      .map((snapshot) => [
        snapshot.ref.path,
        { ...snapshot.data(), updateTime: snapshot.updateTime },
      ]),
  );
}

export function insertRecords(collectionName, records) {
  const batch = database.firestore.batch();
  for (const record of records) batch.set(database[collectionName].doc(record.id), record);
  return batch.commit();
}

export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}

beforeEach(resetBackend);

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

afterAll(async () => {
  await clearDatabase(FUNCTIONS_TEST_PROJECT_ID);
  await database.firestore.terminate();
  await deleteApp(app);
});
