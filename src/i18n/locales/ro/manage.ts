export const manage = {
  title: 'Gestiune',
  managerOnly: 'De butoaie, produse, stații, persoane și rapoarte se ocupă un manager.',
  groups: { guests: 'Clienți', taproom: 'Bar', team: 'Echipă', venue: 'Local' },
  routes: {
    Sessions: 'Sesiuni',
    AgeVerifications: 'Verificări de vârstă',
    HappyHours: 'Happy hour',
    Kegs: 'Butoaie',
    Products: 'Produse',
    Stations: 'Stații',
    People: 'Persoane',
    ServiceCards: 'Carduri de serviciu',
    ServicePours: 'Turnări de serviciu',
    Reports: 'Rapoarte',
    AuditLog: 'Jurnal de modificări',
    VenueSettings: 'Setările localului',
  },
};
