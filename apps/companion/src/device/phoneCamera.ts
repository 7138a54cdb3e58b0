import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { createElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraAdapter, CameraPermission, ViewfinderProps } from './deviceAdapters';

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

function Viewfinder({ isTorchOn, onPayload, onError }: ViewfinderProps): ReactNode {
  return createElement(CameraView, {
    style: StyleSheet.absoluteFill,
    facing: 'back',
    enableTorch: isTorchOn,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
    onBarcodeScanned: ({ data }) => onPayload(data),
    onMountError: onError,
  });
}

export const phoneCamera: CameraAdapter = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  Viewfinder,
};
