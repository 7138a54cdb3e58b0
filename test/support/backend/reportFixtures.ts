import { chunk } from 'es-toolkit';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { managerAreas } from '../../../apps/manager/src/i18n/managerAreas';
import { generateReport } from '../../../apps/manager/src/services/reportGeneration';
import { connectToEmulators } from '../../../dev/apps/connectToEmulators';
import { createManager, createSite, createZone, TEST_PASSWORD } from '../../../dev/data/builders';
import { backend } from '../../../dev/data/directCalls';
import { LOOPBACK_HOST } from '../../../dev/environment';
import { connectFirestoreToEmulator } from '../../../dev/manager/connectFirestoreToEmulator';
import { createI18n } from '../../../packages/ui/src/i18n/createI18n';
import { createChromiumPrinter } from '../reports';

// The SDK logs each failed request in full, and these tests cause failures on purpose.
setLogLevel('silent');

const BATCH_SIZE = 500;

/** New York moves from UTC-5 to UTC-4 on March 8. */
const DST_WEEK = { startDate: '2026-03-05', endDate: '2026-03-11' };

export async function signInClient(account) {
  const { app, auth } = connectToEmulators(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
  connectFirestoreToEmulator(app, LOOPBACK_HOST);
  await signInWithEmailAndPassword(auth, account.email, TEST_PASSWORD);
  return app;
}

const writtenReferences = [];

/** The emulator scans a whole collection for each query, so bulk records would slow later tests. */
export async function tearDownReportFixtures() {
  for (const references of chunk(writtenReferences, BATCH_SIZE)) {
    const batch = backend.database.firestore.batch();
    for (const reference of references) batch.delete(reference);
    await batch.commit();
  }
  await Promise.all([...getApps().map(deleteApp), backend.database.firestore.terminate()]);
}

/** Stores records of `zone` directly, since the server accepts no scan older than 72 hours. */
export async function writeZoneRecords(collectionName, zone, records) {
  const { firestore } = backend.database;
  const zoneFields = {
    orgId: zone.orgId,
    siteId: zone.siteId,
    zoneId: zone.id,
    zoneName: zone.name,
  };
  for (const batchRecords of chunk(records, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const { id = randomUUID(), ...record } of batchRecords) {
      const reference = firestore.collection(collectionName).doc(id);
      writtenReferences.push(reference);
      batch.set(reference, { ...record, ...zoneFields, id });
    }
    await batch.commit();
  }
}

/** A signed-in manager with the site Gym North, in New York, and its zone Lobby. */
export async function createReportFixture() {
  const manager = await createManager();
  const site = await createSite(manager);
  const zone = await createZone(manager, site);
  const app = await signInClient(manager);
  const generateFile = (request, dependencies) =>
    generateReport(
      { sites: [site], range: DST_WEEK, language: 'en', ...request },
      {
        app,
        i18n: createI18n('manager', managerAreas, 'en'),
        printPdf: createChromiumPrinter(),
        signal: new AbortController().signal,
        onProgress: () => {},
        ...dependencies,
      },
    );
  return { manager, site, zone, app, generateFile };
}
