export const location = {
  locating: 'Finding your location…',
  noFix:
    'No location fix. Check that location is on, or tap map to set a point.',
  lostFix: 'Location lost. Distances are from where you last were.',
  approximate: 'Your location is approximate, so distances may be off.',
  denied: 'Distances off – enable location or tap map to set a point.',
  blocked: 'Location is blocked in your phone’s settings.',
  outside: (city: string) => `You are outside ${city}. Tap map to set a point.`,
  manual: 'Distances are from your point. Long-press to move it.',
  enable: 'Enable',
  openSettings: 'Open settings',
  clearPoint: 'Clear',
};
