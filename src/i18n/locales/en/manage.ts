export const manage = {
  title: 'Manage',
  managerOnly: 'Kegs, products, stations, people and reports are looked after by a manager.',
  groups: { guests: 'Guests', taproom: 'Taproom', team: 'Team', venue: 'Venue' },
  routes: {
    Sessions: 'Sessions',
    AgeVerifications: 'Age checks',
    HappyHours: 'Happy hours',
    Kegs: 'Kegs',
    Products: 'Products',
    Stations: 'Stations',
    People: 'People',
    ServiceCards: 'Service cards',
    ServicePours: 'Service pours',
    Reports: 'Reports',
    AuditLog: 'Audit log',
    VenueSettings: 'Venue settings',
  },
};
