export const scan = {
  title: 'Scan',
  subtitle: "A guest's code, card or wristband",
  unknownTag: {
    title: 'New tag',
    message: "This tag isn't on any card of this venue.",
    issue: 'Make it a new card',
    issueDescription: 'An empty card that you can load right away',
    attach: 'Add it to an existing card',
    attachDescription: "The tag uses that card's balance",
  },
};
