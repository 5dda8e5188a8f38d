import { ExtensionStorage } from '@bacons/apple-targets';
import app from '../../app.json';
import type { CreateWidgets } from './contract';

const [APP_GROUP = ''] = app.expo.ios.entitlements['com.apple.security.application-groups'];

/** The widgets run in a process of their own, which can read only the app group's storage. */
export const createWidgets: CreateWidgets = () => ({
  async show(snapshot) {
    new ExtensionStorage(APP_GROUP).set('snapshot', JSON.stringify(snapshot));
    ExtensionStorage.reloadWidget();
  },
});
