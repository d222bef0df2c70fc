export const venueSettings = {
  title: 'Setările localului',
  saved: 'Setările au fost salvate',
  sections: { listing: 'Profil public', time: 'Oră și monedă', service: 'Servire responsabilă' },
  name: 'Nume',
  city: 'Oraș',
  hasDigitalMenu: { label: 'Meniu digital', hint: 'Clienții văd ce este la robinet, cu prețuri' },
  position: {
    lat: 'Latitudine',
    lng: 'Longitudine',
    useCurrent: 'Folosește poziția mea',
    denied: 'Permite accesul la locație ca să preiei poziția de pe telefon sau scrie-o tu.',
    unavailable: 'Nu am găsit poziția. Încearcă din nou sau scrie-o tu.',
  },
  timezone: {
    label: 'Fus orar',
    search: 'Caută orașul sau țara',
    moreResults: 'Scrie mai mult ca să restrângi lista.',
  },
  businessDayStartHour: {
    label: 'Ziua de lucru începe la',
    hint: 'Turnările dinaintea acestei ore intră în ziua precedentă. Zilele trecute rămân la fel.',
  },
  currency: {
    label: 'Monedă',
    hint: 'Un cod din trei litere. Nu se mai schimbă după prima alimentare.',
    lockedHint: 'Nu se mai schimbă, pentru că există carduri alimentate.',
    invalid: 'Scrie un cod din trei litere, de exemplu RON sau EUR',
  },
  ageCheckRequired: {
    label: 'Cere verificarea vârstei',
    hint: 'Înaintea oricărei băuturi cu alcool',
  },
  minAge: { label: 'Vârsta minimă', suffix: 'ani' },
  maxPourMl: { label: 'Turnare maximă', hint: 'Robinetul se închide la acest volum.' },
  hasDrinkLimit: {
    label: 'Limitează băuturile',
    hint: 'Pe client și zi de lucru. Personalul poate mări limita.',
  },
  drinkLimit: {
    label: 'Băuturi pe client',
    hint: 'O băutură înseamnă 12 g de alcool, cam 300 ml de bere de 5%.',
  },
};
