export const scan = {
  title: 'Scanează',
  subtitle: 'Codul, cardul sau brățara clientului',
  unknownTag: {
    title: 'Etichetă NFC nouă',
    message: 'Această etichetă nu aparține niciunui card al localului.',
    issue: 'Creează un card nou',
    issueDescription: 'Un card gol, pe care îl poți alimenta imediat',
    attach: 'Adaug-o la un card existent',
    attachDescription: 'Eticheta folosește soldul acelui card',
  },
};
