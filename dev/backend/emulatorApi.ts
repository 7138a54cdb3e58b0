import { FUNCTIONS_REGION } from '@tidystamp/domain';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment';

export function getFunctionUrl(functionName: string, host = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

export async function requestFirestoreEmulator(
  method: string,
  projectPath: string,
): Promise<unknown> {
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectPath}`;
  const response = await fetch(url, { method });
  if (!response.ok) throw new Error(`${method} ${url} responded with status ${response.status}`);
  return response.json();
}

export async function clearDatabase(projectId = PROJECT_ID): Promise<void> {
  await requestFirestoreEmulator('DELETE', `${projectId}/databases/(default)/documents`);
}
