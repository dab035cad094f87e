import { mountApp } from './mountApp';
import { createBrowserServices } from './services';

mountApp(createBrowserServices());
