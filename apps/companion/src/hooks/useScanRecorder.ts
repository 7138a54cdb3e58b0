import { useNavigation } from '@react-navigation/native';
import { reportError } from '@tidystamp/client';
import { parseTagUri, type ScanMethod } from '@tidystamp/domain';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { StackNavigation, StackParams } from '../navigation/routeParams';
import { selectSite } from '../store/sessionStore';
import { useUploadQueue } from './useUploads';
import { useZoneDirectory } from './useZoneDirectory';

/** Resolves to false, having stored nothing, when `payload` is not a zone label. */
type RecordScan = (payload: string, method: ScanMethod) => Promise<boolean>;

/** Stores a decoded label in the upload queue, and only then shows the result. */
export function useScanRecorder(): RecordScan {
  const navigation = useNavigation<StackNavigation>();
  const queue = useUploadQueue();
  const { findZoneByHash } = useZoneDirectory();

  async function storeScan(
    tagToken: string,
    method: ScanMethod,
  ): Promise<StackParams['ScanResult']> {
    try {
      const tagTokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, tagToken);
      const zone = findZoneByHash(tagTokenHash);
      const scan = { id: randomUUID(), zone, tagToken, tagTokenHash, method };
      const result = await queue.addScan(scan);
      if (zone) selectSite(zone.siteId);
      return result;
    } catch (error) {
      reportError(error);
      return { scanId: null, isDuplicate: false };
    }
  }

  return async (payload, method) => {
    const tagToken = parseTagUri(payload);
    if (tagToken === null) return false;
    const result = await storeScan(tagToken, method);

    const { routes, index } = navigation.getState();
    const routeName = routes[index]?.name;
    const isScanRoute = routeName === 'Scanner' || routeName === 'ScanResult';
    if (isScanRoute) navigation.replace('ScanResult', result);
    else navigation.push('ScanResult', result);
    return true;
  };
}
