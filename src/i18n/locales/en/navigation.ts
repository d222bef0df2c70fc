export const navigation = {
  Home: 'Home',
  VirtualCard: 'Code',
  History: 'History',
  Discover: 'Discover',
  Dashboard: 'Today',
  Scan: 'Scan',
  Cards: 'Cards',
  Manage: 'Manage',
  Account: 'Account',
};
