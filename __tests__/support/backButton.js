import { BackHandler } from 'react-native';
import { act } from '@testing-library/react-native';

/** Call before rendering. Returns a function that presses Android's Back button, under either preset. */
export function mockBackButton() {
  let handlers = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers = [handler, ...handlers];
      return {
        remove() {
          handlers = handlers.filter((other) => other !== handler);
        },
      };
    });
  return () => act(async () => handlers.some((handler) => handler()));
}
