import FakeCardForm from './FakeCardForm';
import { createFakePushService } from './fakePushService';

export function addFakeServices(services) {
  return {
    ...services,
    push: createFakePushService(services.apiUrl),
    payment: { CardForm: FakeCardForm },
  };
}
