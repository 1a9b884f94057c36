export const home = {
  newVisit: 'New visit',
  links: {
    Properties: 'Properties',
    Bulletins: 'Bulletins',
    Ovitraps: 'Ovitraps',
    Dashboard: 'Dashboard',
    LabResults: 'Lab results',
    Settings: 'Settings',
  },
};
