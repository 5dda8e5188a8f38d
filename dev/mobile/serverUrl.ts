import Constants from 'expo-constants';
import { API_PORT } from '../ports';

/** The API runs on the computer that served this bundle. */
export const SERVER_URL = `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${API_PORT}`;
