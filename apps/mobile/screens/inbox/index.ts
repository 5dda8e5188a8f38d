// The screens load as one, so that what they share stays out of the app's first download.
export { default as ConnectedAccountsScreen } from './ConnectedAccountsScreen';
export { default as InboxScreen } from './InboxScreen';
export { default as MakeTaskScreen } from './MakeTaskScreen';
