export const wallet = {
  title: 'Cardurile mele',
  empty: 'Încă nu ai carduri – arată cardul virtual într-un local ca să începi',
  card: 'Card',
  balance: 'Sold',
  blocked: 'Blocat',
  blockedNotice:
    'Nu poți turna cu acest card. Personalul de la {{venue}} îl poate debloca sau îi poate muta soldul pe alt card.',
  complimentary: 'Include {{amount}} din partea casei',
  showCode: 'Arată codul',
  viewVenue: 'Vezi localul',
  transactions: 'Tranzacții',
  noTransactions: {
    title: 'Nicio tranzacție încă',
    message: 'Alimentează cardul la bar ca să poți turna.',
  },
  block: {
    action: 'Blochează cardul',
    title: 'Blochezi acest card?',
    message:
      'Nimeni nu va mai putea turna cu el. Soldul de {{amount}} rămâne pe card și doar personalul de la {{venue}} îl poate debloca sau poate muta banii.',
    success: 'Card blocat',
  },
  link: {
    action: 'Asociază un card',
    subtitle: 'Adaugă în cont cardul unui local',
    hint: 'Îndreaptă camera spre codul QR de pe card',
    confirmTitle: 'Asociezi acest card?',
    confirmMessage: 'Îi vei vedea aici soldul și turnările și îl vei putea bloca dacă îl pierzi.',
    confirm: 'Asociază cu contul meu',
    success: 'Card asociat',
  },
};
