import { getDeviceTimeZone } from '@tidystamp/client';
import { useSitesIncludingArchived } from './useRecords';

interface SiteSummary {
  siteName: string | undefined;
  timeZone: string;
}

/** Returns a function that describes a record's site. Without a site, times are the device's. */
export function useSiteLookup(): (siteId: string | null) => SiteSummary {
  const sites = useSitesIncludingArchived().data;
  return (siteId) => {
    const site = sites?.find(({ id }) => id === siteId);
    return { siteName: site?.name, timeZone: site?.timeZone ?? getDeviceTimeZone() };
  };
}
