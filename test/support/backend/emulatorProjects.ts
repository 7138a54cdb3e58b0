import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/environment';

/** These tests clear their database, so they do not share the browser tests' project. */
export const FUNCTIONS_TEST_PROJECT_ID = `${PROJECT_ID}-functions`;
export const RULES_TEST_PROJECT_ID = `${PROJECT_ID}-rules`;

export async function requestFirestoreEmulator(method, projectPath) {
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectPath}`;
  const response = await fetch(url, { method });
  if (!response.ok) throw new Error(`${method} ${url} responded with status ${response.status}`);
  return response.json();
}
