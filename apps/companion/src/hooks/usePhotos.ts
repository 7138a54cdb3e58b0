import { useMutation, useQuery } from '@tanstack/react-query';
import { reportError } from '@tidystamp/client';
import { LIMITS } from '@tidystamp/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { compressPhoto } from '../device/compressPhoto';
import { choosePhotos, recoverPendingPhotos, takePhoto } from '../device/photoPicker';
import type { ReportDraft } from '../services/reportDrafts';
import { useDependencies } from './useDependencies';

const PICKERS = { camera: takePhoto, library: choosePhotos, pendingResult: recoverPendingPhotos };

type PhotoSource = keyof typeof PICKERS;
type PhotoFailure = 'camera_denied' | 'limit_reached' | 'not_added';

export interface ReportPhotos {
  photoNames: string[];
  isAdding: boolean;
  failure: PhotoFailure | null;
  addPhotos: (source: PhotoSource) => void;
  removePhoto: (name: string) => void;
}

export function useReportPhotos(
  form: UseFormReturn<ReportDraft>,
  saveDraft: () => Promise<void>,
  isRestoredDraft: boolean,
): ReportPhotos {
  const { photoStore } = useDependencies().deviceAdapters;
  const photoNames = useWatch({ control: form.control, name: 'photos' });

  async function importPhotos(source: PhotoSource): Promise<PhotoFailure | null> {
    const remainingCount = LIMITS.photosPerIssue - form.getValues('photos').length;
    if (remainingCount === 0) return source === 'pendingResult' ? null : 'limit_reached';

    // Android may kill the app while the picker is open.
    await saveDraft();
    const sourceUris = await PICKERS[source](remainingCount);
    if (sourceUris === null) return 'camera_denied';

    // One at a time: a decoded photo takes tens of megabytes.
    for (const sourceUri of sourceUris.slice(0, remainingCount)) {
      const name = `${randomUUID()}.jpg`;
      await photoStore.savePhoto(name, await compressPhoto(sourceUri));
      form.setValue('photos', [...form.getValues('photos'), name]);
    }
    return sourceUris.length > remainingCount ? 'limit_reached' : null;
  }

  const photoImport = useMutation({ mutationFn: importPhotos, onError: reportError });
  const addPhotos = photoImport.mutate;

  useEffect(() => {
    if (isRestoredDraft) addPhotos('pendingResult');
  }, [isRestoredDraft, addPhotos]);

  function removePhoto(removedName: string): void {
    const remainingNames = form.getValues('photos').filter((name) => name !== removedName);
    form.setValue('photos', remainingNames);
    if (!photoImport.isPending) photoImport.reset();
    photoStore.deletePhoto(removedName).catch(reportError);
  }

  return {
    photoNames,
    isAdding: photoImport.isPending,
    failure: photoImport.isError ? 'not_added' : (photoImport.data ?? null),
    addPhotos,
    removePhoto,
  };
}

export function usePhotoUri(name: string): string | undefined {
  const { photoStore } = useDependencies().deviceAdapters;
  return useQuery({
    queryKey: ['photoUri', name],
    queryFn: () => photoStore.getPhotoUri(name),
    networkMode: 'always',
    gcTime: 0,
    meta: { persistence: 'none' },
  }).data;
}
