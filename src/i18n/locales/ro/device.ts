export const device = {
  camera: {
    hint: 'Îndreaptă camera spre codul QR',
    turnTorchOn: 'Aprinde lanterna',
    turnTorchOff: 'Stinge lanterna',
    deniedTitle: 'Accesul la cameră este oprit',
    deniedMessage:
      'Halba are nevoie de cameră ca să scaneze coduri QR. Permite accesul din Setări.',
    deniedMessageWithTyping:
      'Halba are nevoie de cameră ca să scaneze coduri QR. Permite accesul din Setări sau scrie numărul cardului.',
    allow: 'Permite accesul',
    failedTitle: 'Camera nu a pornit',
    failedMessage: 'Închide celelalte aplicații care folosesc camera și încearcă din nou.',
  },
  nfc: {
    read: 'Citește prin NFC',
    promptTitle: 'Gata de citire',
    prompt: 'Apropie cardul sau brățara de telefon',
    unsupported: 'NFC nu este disponibil pe acest dispozitiv',
    disabled: 'NFC este oprit',
    openSettings: 'Pornește NFC din Setări',
    cancelled: 'Citirea NFC a fost anulată',
    failed: 'Nu am putut citi cardul. Ține-l nemișcat lângă telefon și încearcă din nou.',
  },
  cardNumber: {
    open: 'Scrie numărul cardului',
    title: 'Scrie numărul',
    label: 'Numărul cardului',
    hint: 'Cele 16 cifre tipărite pe card',
    errors: {
      characters: 'Numărul cardului conține doar cifre',
      length: 'Numărul cardului are 16 cifre',
      checksum: 'Una dintre cifre este greșită. Verifică numărul de pe card.',
    },
  },
};
