export const sessions = {
  title: 'Sesiuni',
  tabs: { open: 'Deschise', closed: 'Închise' },
  statuses: { open: 'Deschisă', closed: 'Închisă' },
  unnamedGuest: 'Client',
  guest: 'Client\u00a0··\u00a0{{last4}}',
  since: 'De la {{time}}',
  uncharged: 'Netaxat',
  empty: {
    open: {
      title: 'Nicio sesiune deschisă',
      message:
        'O sesiune se deschide la prima turnare a unui card și se închide după 30 de minute fără turnări.',
    },
    closed: {
      title: 'Încă nu există sesiuni închise',
      message: 'Vizitele încheiate apar aici, cu totalurile lor.',
    },
  },
  detail: {
    title: 'Sesiune',
    total: 'Total',
    opened: 'Deschisă la',
    closed: 'Închisă la',
    lastActivity: 'Ultima activitate',
    viewCard: 'Vezi cardul',
    pours: 'Turnări',
    noPours: 'Nicio turnare în această sesiune',
  },
  closing: {
    action: 'Închide sesiunea',
    title: 'Închizi sesiunea?',
    message:
      'Cardul își păstrează soldul și poate turna în continuare; următoarea turnare deschide o sesiune nouă. O turnare în curs va fi taxată.',
    success: 'Sesiune închisă',
  },
  pour: {
    volume: 'Volum',
    price: 'Preț pe 100 ml',
    cost: 'Taxat',
    unbilled: 'Nefacturat',
    unbilledVolume: 'Nefacturat: {{volume}}',
    voided: 'Anulată',
  },
  voiding: {
    action: 'Anulează turnarea',
    title: 'Anulezi turnarea?',
    message:
      'Suma de {{amount}} revine pe card, iar turnarea nu mai contează în sesiune și în limita de băuturi. Butoiul rămâne neschimbat. Anularea este definitivă.',
    placeholder: 'Numai spumă, altă bere…',
    success: 'Turnare anulată',
  },
  unbilled: {
    title: 'Turnări nefacturate',
    explanation:
      'A curs mai mult decât s-a taxat. Deschide cardul și ajustează soldul, dacă n-a făcut-o deja un coleg. Turnarea rămâne în listă.',
    holderChanged: 'Card returnat sau dezasociat între timp',
    emptyTitle: 'Toate turnările au fost facturate integral',
    emptyMessage: 'Aici apare berea care curge peste volumul autorizat.',
  },
  service: {
    title: 'Turnări de serviciu',
    periods: { today: 'Astăzi', week: '7 zile', month: '30 de zile' },
    byPerson: 'Pe persoane',
    everyone: 'Arată-i pe toți',
    emptyTitle: 'Nicio turnare de serviciu în această perioadă',
    emptyMessage:
      'Degustările, pierderile și curățarea liniilor apar aici, pe numele titularului de card.',
    cards: 'Carduri de serviciu',
  },
};
