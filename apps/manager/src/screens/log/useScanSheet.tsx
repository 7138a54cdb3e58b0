import { useCallback, useState, type ReactNode } from 'react';
import { ScanSheet, type ScanSelection } from './ScanSheet';

interface ScanSheetControl {
  /** Keeps its identity, so that it can be a prop of memoized rows. */
  openScanSheet: (selection: ScanSelection) => void;
  scanSheet: ReactNode;
}

export function useScanSheet(): ScanSheetControl {
  // The selection outlasts `isOpen`, because the sheet shows it while sliding out.
  const [sheet, setSheet] = useState<(ScanSelection & { isOpen: boolean }) | null>(null);
  return {
    openScanSheet: useCallback((selection) => setSheet({ ...selection, isOpen: true }), []),
    scanSheet: sheet && (
      <ScanSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    ),
  };
}
