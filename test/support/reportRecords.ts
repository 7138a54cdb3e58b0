import { addMinutes } from 'date-fns/addMinutes';
import { randomUUID } from 'node:crypto';

export function buildReportZone(name, overrides = {}) {
  return { id: name, name, archived: false, ...overrides };
}

export function buildReportScan(scannedAt, overrides = {}) {
  return {
    id: randomUUID(),
    zoneId: 'Lobby',
    zoneName: 'Lobby',
    memberName: 'Rosa Ortega',
    method: 'qr',
    scannedAt: new Date(scannedAt),
    valid: true,
    ...overrides,
  };
}

/** Two hours with 10 minutes' grace. `dueStart` is an ISO string with the site's UTC offset. */
export function buildReportSlot(dueStart, status, overrides = {}) {
  return {
    zoneId: 'Lobby',
    localDate: dueStart.slice(0, 10),
    dueStart: new Date(dueStart),
    dueEnd: addMinutes(dueStart, 120),
    graceEnd: addMinutes(dueStart, 130),
    status,
    scanId: null,
    scannedAt: null,
    missReason: null,
    ...overrides,
  };
}

export function buildCertificateRecords(overrides = {}) {
  return {
    zones: [buildReportZone('Lobby')],
    slots: [],
    scans: [],
    overnightScans: [],
    ...overrides,
  };
}
