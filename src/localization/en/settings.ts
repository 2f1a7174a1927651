export const settings = {
  member: 'I am a member',
  memberHelp: 'Free rides are for members.',
  longWalk: 'Long walk',
  longWalkHelp: 'Offer Bike Nearby above this.',
  shorter: 'One minute less',
  longer: 'One minute more',
  units: 'Units',
  theme: 'Theme',
  themes: {navy: 'Navy', light: 'Light'},
  language: 'Language',
  languages: {phone: 'Auto', en: 'English', es: 'Español'},
  pricing: 'Pricing',
  pricingNotice:
    'The operator sets prices and may change them. Check the official app before you ride.',
  data: 'Data',
  dataNotice:
    'Counts come from the public bike-share feed about once a minute, so a bike may be gone when you arrive.',
  mapCredit:
    'Map and streets © OpenStreetMap contributors, under the Open Database License. Tiles from Protomaps.',
  notAffiliated: 'Dockluck is not affiliated with the operator.',
  version: (version: string) => `Dockluck ${version}`,
  clear: 'Clear saved data',
  clearQuestion: 'Clear saved data?',
  clearDetail:
    'This removes your saved stations and their labels, your settings and the stored station counts from this phone. It cannot be undone.',
  confirmClear: 'Clear',
};

export const storage = {
  unreadable: 'Could not read your saved data',
  unreadableHelp:
    'Your saved stations and settings are left as they are. You can go on without them, but changes will not be kept.',
  skip: 'Continue without it',
  skipped:
    'Your saved data could not be read, so changes are not kept. Reopen the app to try again, or clear saved data in Settings.',
  writeFailed: 'Could not save your changes',
  writeFailedHelp: 'The phone’s storage may be full.',
  clearFailed: 'Could not remove the stored station counts',
};
