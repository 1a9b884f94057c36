export const setup = {
  tagline: 'Your field bulletin on your phone.\nWorks without internet.',
  heading: 'Who signs the bulletins?',
  privacyNote: 'Your data stays on this phone, encrypted.',
  start: 'Get started',
  restore: 'Restore a backup',
};
