export const firstRun = {
  pitch:
    'When a station has only e-bikes left, members ride one free on low assist. We find those stations.',
  privacy: 'Your location stays on this phone',
  privacyDetail: 'No account, no ads, no tracking.',
  privacyDetailWithRouter:
    'Only the two ends of a route are sent, when you ask for directions.',
  memberQuestion: 'Are you a bike-share member?',
  yes: 'Yes',
  no: 'No',
  answerFirst: 'Choose Yes or No. You can change it in Settings.',
  continue: 'Continue',
  nextStep: 'Next, your phone asks to use your location.',
  notAffiliated: 'Not affiliated with the operator.',
};
