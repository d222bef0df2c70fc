export const sessions = {
  title: 'Sessions',
  tabs: { open: 'Open', closed: 'Closed' },
  statuses: { open: 'Open', closed: 'Closed' },
  unnamedGuest: 'Guest',
  guest: 'Guest ·· {{last4}}',
  since: 'Since {{time}}',
  uncharged: 'Uncharged',
  empty: {
    open: {
      title: 'No open sessions',
      message: "A session opens with a card's first pour, and closes after 30 minutes without one.",
    },
    closed: {
      title: 'No closed sessions yet',
      message: 'Finished visits appear here with their totals.',
    },
  },
  detail: {
    title: 'Session',
    total: 'Total',
    opened: 'Opened',
    closed: 'Closed',
    lastActivity: 'Last activity',
    viewCard: 'View card',
    pours: 'Pours',
    noPours: 'No pours in this session',
  },
  closing: {
    action: 'Close session',
    title: 'Close this session?',
    message:
      'The card keeps its balance and can still pour; its next pour starts a new session. A pour in progress is still charged.',
    success: 'Session closed',
  },
  pour: {
    volume: 'Volume',
    price: 'Price per 100 ml',
    cost: 'Charged',
    unbilled: 'Unbilled',
    unbilledVolume: '{{volume}} unbilled',
    voided: 'Voided',
  },
  voiding: {
    action: 'Void pour',
    title: 'Void this pour?',
    message:
      "{{amount}} goes back to the card, and the pour leaves the session and the drink count. The keg stays as it is. This can't be undone.",
    placeholder: 'All foam, wrong beer…',
    success: 'Pour voided',
  },
  unbilled: {
    title: 'Unbilled pours',
    explanation:
      'More was poured than the card was charged for. To settle one, open its card and adjust the balance, unless a colleague already has. It stays listed.',
    holderChanged: 'Card returned or unlinked since',
    emptyTitle: 'Every pour was billed in full',
    emptyMessage: 'Beer that a tap pours beyond its authorisation appears here.',
  },
  service: {
    title: 'Service pours',
    periods: { today: 'Today', week: '7 days', month: '30 days' },
    byPerson: 'By person',
    everyone: 'Show everyone',
    emptyTitle: 'No service pours in this period',
    emptyMessage:
      'Tasting, waste and line cleaning appear here, by the person whose card was used.',
    cards: 'Service cards',
  },
};
