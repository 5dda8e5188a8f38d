import { createServices } from '@fourmost/mobile/services/createServices';
import { startApp } from '@fourmost/mobile/startApp';
import { TEST_LOGINS } from '../logins';
import { SERVER_URL } from './serverUrl';

const real = createServices(SERVER_URL);

startApp({ ...real, offeredLogins: Object.values(TEST_LOGINS) });
