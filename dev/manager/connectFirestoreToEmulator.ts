import type { FirebaseApp } from 'firebase/app';
import * as firestore from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { PORTS } from '../environment';

/** The app has two Firestore instances: the full one for listeners and the lite one for reports. */
export function connectFirestoreToEmulator(app: FirebaseApp, host: string): void {
  firestore.connectFirestoreEmulator(firestore.getFirestore(app), host, PORTS.firestore);
  firestoreLite.connectFirestoreEmulator(firestoreLite.getFirestore(app), host, PORTS.firestore);
}
