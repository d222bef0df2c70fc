export const venueSettings = {
  title: 'Venue settings',
  saved: 'Settings saved',
  sections: { listing: 'Public profile', time: 'Time and money', service: 'Responsible service' },
  name: 'Name',
  city: 'City',
  hasDigitalMenu: { label: 'Digital menu', hint: 'Guests see what is on tap, with prices' },
  position: {
    lat: 'Latitude',
    lng: 'Longitude',
    useCurrent: 'Use my current position',
    denied: 'Allow location access to take the position from this phone, or type it in.',
    unavailable: "Couldn't find your position. Try again, or type it in.",
  },
  timezone: {
    label: 'Time zone',
    search: 'Search city or country',
    moreResults: 'Type more to narrow the list.',
  },
  businessDayStartHour: {
    label: 'Business day starts at',
    hint: 'Pours before this hour count towards the day before. Past days keep their figures.',
  },
  currency: {
    label: 'Currency',
    hint: 'A three-letter code. It is fixed once a card is loaded.',
    lockedHint: 'Fixed, because cards have been loaded.',
    invalid: 'Enter a three-letter code, like RON or EUR',
  },
  ageCheckRequired: { label: 'Require an age check', hint: 'Before any alcoholic pour' },
  minAge: { label: 'Minimum age', suffix: 'years' },
  maxPourMl: { label: 'Largest pour', hint: 'The tap closes at this volume.' },
  hasDrinkLimit: {
    label: 'Limit drinks',
    hint: 'Per guest and business day. Staff can extend it.',
  },
  drinkLimit: {
    label: 'Drinks per guest',
    hint: 'One drink is 12 g of alcohol, about 300 ml of a 5% beer.',
  },
};
