import type { ScanMarker } from '@tidystamp/domain/scanMarkers';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives a marker's one-line text, such as "Uploaded 40 min later". */
export function useMarkerLabel(): (marker: ScanMarker) => string {
  const { t } = useTranslation('manager');

  function formatDuration(durationMs: number): string {
    const countUnits = (unitMs: number): number => Math.round(durationMs / unitMs);
    if (durationMs < 2 * millisecondsInHour) {
      return t('scans.duration.minutes', { count: countUnits(millisecondsInMinute) });
    }
    if (durationMs < 2 * millisecondsInDay) {
      return t('scans.duration.hours', { count: countUnits(millisecondsInHour) });
    }
    return t('scans.duration.days', { count: countUnits(millisecondsInDay) });
  }

  return (marker) =>
    marker.type === 'rapid_scans'
      ? t('scans.markers.rapid_scans')
      : t(`scans.markers.${marker.type}`, { duration: formatDuration(marker.durationMs) });
}
