import { mountApp } from '../../web/mountApp';
import { createBrowserServices } from '../../web/services';
import { addFakeServices } from '../fakeServices';

mountApp(addFakeServices(createBrowserServices()));
