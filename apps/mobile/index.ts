import { startApp } from './startApp';
import { API_URL } from './config/apiUrl';
import { createServices } from './services/createServices';
import { followReleases } from './services/releases/followReleases';

startApp(createServices(API_URL));
followReleases();
