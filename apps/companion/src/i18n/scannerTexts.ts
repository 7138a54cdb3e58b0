import { defineTranslations } from '@tidystamp/ui/translations';

export const scannerTexts = defineTranslations({
  en: {
    title: 'Scan the zone code',
    instruction: 'Point the camera at the label',
    foreignCode: "That isn't a zone's code. Look for the Tidystamp label with the zone's name.",
    foreignTag: "That isn't a zone's tag. Scan the zone's label instead.",
    turnTorchOn: 'Turn on the flashlight',
    turnTorchOff: 'Turn off the flashlight',
    readTag: 'Tap an NFC tag instead',
    nfcSheetPrompt: 'Hold the top of the phone to the tag.',
    nfcFailed: "We couldn't read the tag. Hold the phone still on it and try again.",
    nfcReady: 'Or hold the back of the phone to the NFC\u00a0tag',
    turnNfcOn: 'Turn on NFC to tap tags',
    allowCamera: 'Allow camera',
    camera: {
      requestable: {
        title: 'Allow the camera',
        message: 'The app needs the camera to read QR codes.',
      },
      blocked: {
        title: 'The camera is turned off',
        message: "Allow the camera for Tidystamp Crew in your phone's settings, then come back.",
      },
      failed: {
        title: "The camera didn't start",
        message: 'Close any other app that is using it and try again.',
      },
    },
  },
  es: {
    title: 'Escanea el código',
    instruction: 'Apunta la cámara a la etiqueta',
    foreignCode:
      'Ese código no es de una zona. Busca la etiqueta de Tidystamp con el nombre de la zona.',
    foreignTag: 'Esa etiqueta NFC no es de una zona. Escanea el código de la zona.',
    turnTorchOn: 'Encender la linterna',
    turnTorchOff: 'Apagar la linterna',
    readTag: 'Usar una etiqueta NFC',
    nfcSheetPrompt: 'Acerca la parte de arriba del teléfono a la etiqueta.',
    nfcFailed:
      'No pudimos leer la etiqueta. Deja el teléfono quieto sobre ella e inténtalo de nuevo.',
    nfcReady: 'O acerca la parte de atrás del teléfono a la etiqueta NFC',
    turnNfcOn: 'Activar NFC',
    allowCamera: 'Permitir cámara',
    camera: {
      requestable: {
        title: 'Permite usar la cámara',
        message: 'La app necesita la cámara para leer códigos QR.',
      },
      blocked: {
        title: 'La cámara está desactivada',
        message: 'Permite la cámara para Tidystamp Crew en los ajustes del teléfono y regresa.',
      },
      failed: {
        title: 'La cámara no se abrió',
        message: 'Cierra cualquier otra app que la esté usando e inténtalo de nuevo.',
      },
    },
  },
});
