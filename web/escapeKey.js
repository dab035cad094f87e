import { BackHandler } from 'react-native';

/**
 * Makes Escape the browser's Back button for sheets. react-native-web's BackHandler only logs an
 * error, and Modalize subscribes to it unconditionally.
 */
export function installEscapeKeyHandler() {
  const handlers = [];
  BackHandler.addEventListener = (eventName, handler) => {
    handlers.unshift(handler);
    return {
      remove() {
        const index = handlers.indexOf(handler);
        if (index >= 0) {
          handlers.splice(index, 1);
        }
      },
    };
  };
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') {
      handlers.some((handler) => handler());
    }
  });
}
