export const navigation = {
  Home: 'Acasă',
  VirtualCard: 'Cod',
  History: 'Istoric',
  Discover: 'Descoperă',
  Dashboard: 'Azi',
  Scan: 'Scanează',
  Cards: 'Carduri',
  Manage: 'Gestiune',
  Account: 'Cont',
};
