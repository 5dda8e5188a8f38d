import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Reminders are local, so the app needs no right to receive pushes. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutRemotePush;
