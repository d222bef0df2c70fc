export const account = {
  title: 'Cont',
  memberSincePattern: "'Cu Halba din' LLLL yyyy",
  myCards: 'Cardurile mele',
  myCardsDescription: 'Solduri și tranzacții',
  ageChecks: 'Verificarea vârstei',
  ageChecksDescription: 'Situația ta în fiecare local',
  name: {
    title: 'Numele tău',
    label: 'Nume',
    missing: 'Încă fără nume',
    edit: 'Schimbă numele',
    hint: 'Personalul îl vede când îți scanează cardul.',
  },
  mode: {
    title: 'Folosește Halba ca',
    customer: 'Client',
    customerDescription: 'Codul, cardurile și turnările tale',
    staff: 'Angajat',
    venues: 'Localurile tale',
    venuesDescription: 'Treci la alt local',
    invitationsDescription: 'Te așteaptă un loc în echipă',
    invitationCount_one: 'O invitație',
    invitationCount_few: '{{count}} invitații',
    invitationCount_other: '{{count}} de invitații',
  },
  settings: {
    title: 'Setări',
    description: 'Limbă, aspect, datele tale',
    language: 'Limbă',
    deviceLanguage: 'Limba telefonului',
    appearance: 'Aspect',
    appearances: { system: 'Automat', light: 'Luminos', dark: 'Întunecat' },
    yourData: 'Datele tale',
    export: 'Exportă datele mele',
    exportDescription: 'Tot ce păstrăm, într-un singur fișier',
    signOutTitle: 'Te deconectezi?',
    signOutMessage:
      'Cardurile și soldurile rămân în contul tău. Autentifică-te din nou ca să-ți arăți codul.',
  },
  privacy: {
    title: 'Confidențialitate',
    description: 'Ce păstrăm și pentru cât timp',
    promise:
      'Fără reclame, fără urmărire și fără date bancare. Un local vede doar ce faci în acel local.',
    untilDeletion: 'Până îți ștergi contul',
    topics: {
      account: {
        title: 'Contul tău',
        text: 'Adresa de e-mail, numele și limba. Dacă te autentifici cu Google sau Apple, și identificatorul primit de la ei. Dacă lucrezi într-un local, rolul tău și modificările pe care le faci acolo.',
      },
      pours: {
        title: 'Carduri și turnări',
        text: 'Cardurile, soldurile, alimentările, sesiunile și turnările tale. Personalul localului le poate vedea, împreună cu numele și adresa ta de e-mail.',
      },
      ageChecks: {
        title: 'Verificarea vârstei',
        text: 'Rezultatul, tipul actului și anul nașterii, pentru localul care te-a verificat. Niciodată seria sau numărul actului.',
      },
      photo: {
        title: 'Fotografia actului',
        text: 'Este opțională. O păstrăm fără metadate și doar personalul acelui local o poate deschide.',
        retention: 'Până la decizie, cel mult 7 zile',
      },
      location: {
        title: 'Locația ta',
        text: 'O folosim doar ca să ordonăm localurile după distanță și să-ți arătăm unde ești. Harta este afișată de serviciul de hărți al telefonului.',
        retention: 'Nu o salvăm niciodată',
      },
      signIn: {
        title: 'Autentificare',
        text: 'Când s-a autentificat fiecare dispozitiv al tău. Îl deconectăm după 90 de zile de nefolosire. Ca să prevenim abuzurile, numărăm încercările după e-mail și adresa IP, în formă codificată, timp de cel mult o zi.',
        retention: 'Până la deconectare',
      },
      phone: {
        title: 'Pe acest telefon',
        text: 'O copie a profilului, a cardurilor, a istoricului și a verificărilor, ca să le vezi și fără internet.',
        retention: 'Până te deconectezi',
      },
      deletion: {
        title: 'Ștergerea contului',
        text: 'Ai 14 zile să te răzgândești. Apoi îți ștergem datele personale și îți blocăm cardurile. Localurile păstrează sumele și volumele pentru contabilitate, fără legătură cu tine.',
        retention: 'În cel mult 30 de zile',
      },
    },
  },
  deletion: {
    title: 'Șterge contul',
    balances: 'Bani rămași pe carduri',
    balancesNotice:
      'Folosește-i sau cere mai întâi localului să ți-i restituie. Nu îi primești înapoi prin ștergerea contului.',
    noBalance: 'Nu mai ai bani pe carduri.',
    consequences: 'Ce se întâmplă',
    steps: {
      now: {
        title: 'Imediat',
        text: 'Te deconectăm de pe toate dispozitivele și ieși din echipa oricărui local în care lucrezi.',
      },
      grace: { title: 'Timp de 14 zile', text: 'Autentifică-te din nou ca să anulezi ștergerea.' },
      erasure: {
        title: 'După aceea',
        text: 'Îți ștergem definitiv datele personale și îți blocăm cardurile. Localurile păstrează turnările, fără legătură cu tine.',
      },
    },
    confirmationTitle: 'Îți ștergi contul?',
    confirmationMessage: 'După 14 zile, îți pierzi definitiv datele și cardurile.',
    confirmationWord: 'ȘTERGE',
    confirmationLabel: 'Scrie {{word}} ca să confirmi',
    confirmationError: 'Scrie cuvântul {{word}}',
    submit: 'Șterge-mi contul',
    done: 'Contul va fi șters dacă nu te autentifici înainte de {{date}}.',
  },
};
