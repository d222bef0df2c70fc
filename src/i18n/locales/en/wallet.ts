export const wallet = {
  title: 'My cards',
  empty: 'No cards yet – show your virtual card at a venue to get started',
  card: 'Card',
  balance: 'Balance',
  blocked: 'Blocked',
  blockedNotice:
    "This card can't pour. Staff at {{venue}} can unblock it or move its balance to another card.",
  complimentary: 'Includes {{amount}} on the house',
  showCode: 'Show code',
  viewVenue: 'View venue',
  transactions: 'Transactions',
  noTransactions: {
    title: 'No transactions yet',
    message: 'Load this card at the bar to start pouring.',
  },
  block: {
    action: 'Block card',
    title: 'Block this card?',
    message:
      'Nobody will be able to pour with it. Its {{amount}} stays on the card, and only staff at {{venue}} can unblock it or move the balance.',
    success: 'Card blocked',
  },
  link: {
    action: 'Link card',
    subtitle: "Keep a venue's card in your account",
    hint: 'Point the camera at the QR code on your card',
    confirmTitle: 'Link this card?',
    confirmMessage: "You'll see its balance and pours here, and can block it if you lose it.",
    confirm: 'Link to my account',
    success: 'Card linked',
  },
};
