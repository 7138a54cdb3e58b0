/** A rejected scan keeps whatever method its client sent. */
export function formatScanMethod(method: string): string {
  return method === 'qr' || method === 'nfc' ? method.toUpperCase() : method;
}
