// One download for the four screens: in a browser, code that separate ones shared would be
// moved into the app's first.
export { ReviewScreen } from '../review/ReviewScreen';
export { VoiceScreen } from '../voice/VoiceScreen';
export { AiSettingsScreen } from './AiSettingsScreen';
export { AssistantScreen } from './AssistantScreen';
