const { createAppConfig } = require('@tidystamp/client/createAppConfig');
const { version } = require('./package.json');

const ACCENT_COLOR = '#2DD4B0';

module.exports = createAppConfig({
  name: 'Tidystamp Crew',
  slug: 'tidystamp-crew',
  scheme: 'tidystamp',
  identifier: 'app.tidystamp.crew',
  version,
  iconBackgroundColor: ACCENT_COLOR,
  usageTexts: {
    en: {
      NSCameraUsageDescription:
        "Tidystamp Crew uses the camera to scan a zone's label and to photograph a problem.",
      NSPhotoLibraryUsageDescription: 'Tidystamp Crew adds the photos you choose to a report.',
      NFCReaderUsageDescription: "Tidystamp Crew reads a zone's NFC tag to record your cleaning.",
    },
    es: {
      NSCameraUsageDescription:
        'Tidystamp Crew usa la cámara para escanear la etiqueta de una zona y fotografiar un problema.',
      NSPhotoLibraryUsageDescription: 'Tidystamp Crew agrega las fotos que elijas a un reporte.',
      NFCReaderUsageDescription:
        'Tidystamp Crew lee la etiqueta NFC de una zona para registrar tu limpieza.',
    },
  },
  plugins: [
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-background-task',
  ],
});
