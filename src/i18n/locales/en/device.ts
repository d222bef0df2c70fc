export const device = {
  camera: {
    hint: 'Point the camera at the QR code',
    turnTorchOn: 'Turn the torch on',
    turnTorchOff: 'Turn the torch off',
    deniedTitle: 'Camera access is off',
    deniedMessage: 'Halba needs the camera to scan QR codes. You can allow it in Settings.',
    deniedMessageWithTyping:
      'Halba needs the camera to scan QR codes. Allow it in Settings, or type the card number.',
    allow: 'Allow camera',
    failedTitle: "The camera didn't start",
    failedMessage: 'Close other apps that use the camera and try again.',
  },
  nfc: {
    read: 'Read with NFC',
    promptTitle: 'Ready to read',
    prompt: 'Hold the card or wristband close to the phone',
    unsupported: 'NFC not available on this device',
    disabled: 'NFC is turned off',
    openSettings: 'Turn on NFC in Settings',
    cancelled: 'NFC read cancelled',
    failed: "Couldn't read the card. Hold it still against the phone and try again.",
  },
  cardNumber: {
    open: 'Type card number',
    title: 'Type the number',
    label: 'Card number',
    hint: 'The 16 digits printed on the card',
    errors: {
      characters: 'A card number has only digits',
      length: 'A card number has 16 digits',
      checksum: 'One of the digits is wrong. Check the number on the card.',
    },
  },
};
