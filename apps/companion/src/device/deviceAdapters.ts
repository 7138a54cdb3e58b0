import type { ComponentType } from 'react';

type Unsubscribe = () => void;

/** `blocked` can be changed only in the phone's settings. */
export type CameraPermission = 'granted' | 'requestable' | 'blocked';

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Fires repeatedly while a QR code is in view. */
  onPayload: (payload: string) => void;
  onError: () => void;
}

export interface CameraAdapter {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export type NfcAvailability = 'enabled' | 'disabled' | 'unsupported';

/** Android delivers tags whenever the app is in the foreground. */
export interface ContinuousNfcReader {
  mode: 'continuous';
  getAvailability: () => Promise<NfcAvailability>;
  subscribeToTags: (onPayload: (payload: string) => void) => Unsubscribe;
  openNfcSettings: () => Promise<unknown>;
}

/** iOS reads one tag at a time, under a system sheet. */
export interface OnDemandNfcReader {
  mode: 'onDemand';
  getAvailability: () => Promise<NfcAvailability>;
  /** Resolves to null when the sheet closes without a tag. */
  readTag: (prompt: string) => Promise<string | null>;
}

/** The payload of a tag is its first URI, or an empty string when it has none. */
export type NfcReader = ContinuousNfcReader | OnDemandNfcReader;

/** Durable storage for photos that are not uploaded yet. A name is independent of any path. */
export interface PhotoStore {
  /** Moves the JPEG at `temporaryUri` into the store. */
  savePhoto: (name: string, temporaryUri: string) => Promise<void>;
  getPhotoUri: (name: string) => Promise<string>;
  /** Resolves to base64 data, or to null when the photo does not exist. */
  readPhoto: (name: string) => Promise<string | null>;
  deletePhoto: (name: string) => Promise<void>;
}

export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The phone features that the app reaches only through an adapter from its entry point. */
export interface DeviceAdapters {
  camera: CameraAdapter;
  nfcReader: NfcReader;
  photoStore: PhotoStore;
  /** Holds the upload queue. */
  uploadStorage: KeyValueStorage;
  /** Delivers the link that launched the app, once, and then each link that is opened. */
  subscribeToLinks: (onLink: (url: string) => void) => Unsubscribe;
  openAppSettings: () => Promise<void>;
}
