import { differenceWith, isEqual, uniq } from 'es-toolkit';
import { requestFirestoreEmulator } from '../../dev/backend/emulatorApi';
import { PROJECT_ID } from '../../dev/environment';
import indexConfig from '../../firestore.indexes.json';
import {
  FUNCTIONS_TEST_PROJECT_ID,
  RULES_TEST_PROJECT_ID,
} from '../support/backend/emulatorProjects';

// The emulator enforces no index, but reports the index of each query that it has executed. This
// file therefore runs after the backend tests and after the browser tests, on the same emulator.

function convertToDefinition({ name, queryScope, fields }) {
  // A definition omits the trailing __name__ when it has the direction of the field before it.
  const hasImplicitNameOrder = fields.at(-1).order === (fields.at(-2)?.order ?? 'ASCENDING');
  return {
    collectionGroup: /collectionGroups\/([^/]+)/.exec(name)[1],
    queryScope,
    fields: hasImplicitNameOrder ? fields.slice(0, -1) : fields,
  };
}

async function listRequiredIndexes(projectId) {
  const { reports = [] } = await requestFirestoreEmulator(
    'GET',
    `${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  return reports.map(({ index }) => JSON.stringify(convertToDefinition(index)));
}

test('firestore.indexes.json declares the composite index of every executed query', async () => {
  const projectIds = [PROJECT_ID, FUNCTIONS_TEST_PROJECT_ID, RULES_TEST_PROJECT_ID];
  const requiredIndexes = uniq((await Promise.all(projectIds.map(listRequiredIndexes))).flat());
  expect(requiredIndexes).not.toHaveLength(0);

  const missingIndexes = differenceWith(requiredIndexes, indexConfig.indexes, (json, definition) =>
    isEqual(JSON.parse(json), definition),
  );

  if (missingIndexes.length > 0) {
    throw new Error(`Add to "indexes" in firestore.indexes.json:\n${missingIndexes.join(',\n')}`);
  }
});
