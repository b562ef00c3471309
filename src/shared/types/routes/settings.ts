export type SettingsRoutes = {
  Settings: undefined;
  Profile: undefined;
  Password: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};
