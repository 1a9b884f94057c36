export type PinAction = 'SET' | 'CHANGE' | 'REMOVE';

export type SettingsRoutes = {
  Settings: undefined;
  Identification: undefined;
  PinSetup: {action: PinAction};
};
