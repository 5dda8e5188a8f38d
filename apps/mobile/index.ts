import { startApp } from './startApp';
import { API_URL } from './config/apiUrl';
import { createServices } from './services/createServices';

startApp(createServices(API_URL));
