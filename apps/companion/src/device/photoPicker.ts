import * as ImagePicker from 'expo-image-picker';

function listAssetUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

/** Resolves to the photo's URI, to none when cancelled, or to null without camera permission. */
export async function takePhoto(): Promise<string[] | null> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return null;
  return listAssetUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
}

/** The system picker needs no permission. Older Android pickers ignore `selectionLimit`. */
export async function choosePhotos(selectionLimit: number): Promise<string[]> {
  return listAssetUris(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    }),
  );
}

/** The result of a picker that was open when Android destroyed the app's activity. */
export async function recoverPendingPhotos(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'code' in result) throw new Error(`Image picker failed with code ${result.code}`);
  return result ? listAssetUris(result) : [];
}
