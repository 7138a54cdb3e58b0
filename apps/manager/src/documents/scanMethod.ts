import { isScanMethod } from '@tidystamp/domain';

/** A rejected scan keeps whatever method its client sent. */
export function formatScanMethod(method: string): string {
  return isScanMethod(method) ? method.toUpperCase() : method;
}
