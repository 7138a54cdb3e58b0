import { focusManager } from '@tanstack/react-query';
import type {
  CameraAdapter,
  CameraPermission,
  ViewfinderProps,
} from '@tidystamp/companion/device/deviceAdapters';
import { phoneCamera } from '@tidystamp/companion/device/phoneCamera';
import { prepareZXingModule } from 'barcode-detector';
import { useState, type CSSProperties, type ReactNode } from 'react';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { showStandInDialog } from '../../apps/showStandInDialog';
import { CONTROL_STYLE, LabelPicker } from './LabelPicker';

/** With the value `webcam`, the real `CameraView` decodes the browser's camera. */
const SOURCE_KEY = 'standIn:cameraSource';
const PERMISSION_KEY = 'standIn:cameraPermission';

const PANEL_STYLE: CSSProperties = {
  position: 'absolute',
  inset: '8px 8px auto',
  zIndex: 1,
  padding: 12,
  font: '14px system-ui',
  color: '#eee',
  background: '#222',
  border: '2px dashed #999',
  borderRadius: 12,
};

// Without this, the decoder downloads its WebAssembly file from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

function Viewfinder(props: ViewfinderProps): ReactNode {
  const [isWebcam, setIsWebcam] = useState(localStorage.getItem(SOURCE_KEY) === 'webcam');

  function toggleSource(): void {
    localStorage.setItem(SOURCE_KEY, isWebcam ? 'labels' : 'webcam');
    setIsWebcam(!isWebcam);
  }

  const background = `linear-gradient(${props.isTorchOn ? '#7d8c8c' : '#3d4a4b'}, #151c1d)`;
  return (
    <>
      <div style={{ position: 'absolute', inset: 0, background }} />
      {isWebcam && <phoneCamera.Viewfinder {...props} />}
      <aside aria-label="Camera" data-stand-in="" style={PANEL_STYLE}>
        <strong style={{ marginRight: 12 }}>Stand-in: Camera</strong>
        <button style={CONTROL_STYLE} onClick={toggleSource}>
          {isWebcam ? 'Use the label list' : 'Use the webcam'}
        </button>
        {!isWebcam && <LabelPicker onPayload={props.onPayload} />}
      </aside>
    </>
  );
}

async function getPermission(): Promise<CameraPermission> {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'granted') as CameraPermission;
}

async function promptForPermission(title: string): Promise<CameraPermission> {
  const choice = await showStandInDialog({
    title,
    message: 'Allow Tidystamp Crew to use the camera?',
    choices: ['Allow', "Don't allow"],
  });
  if (choice === 'Allow') localStorage.setItem(PERMISSION_KEY, 'granted');
  return getPermission();
}

export async function showCameraSettings(): Promise<void> {
  await promptForPermission('Phone settings');
  // Leaving the phone's settings brings the app back to the foreground.
  focusManager.onFocus();
}

export const browserCamera: CameraAdapter = {
  getPermission,
  requestPermission: () => promptForPermission('Camera permission'),
  Viewfinder,
};
