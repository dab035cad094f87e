// First, because zod reads its configuration when a schema is created.
import './configureZod';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { followStoredSession } from '../src/stores/session';
import { installEscapeKeyHandler } from './escapeKey';
import { installFocusTrap } from './focusTrap';
import { installMarginScrolling } from './marginScrolling';
import { installSpaceKeyHandler } from './spaceKey';
import './page.css';

export function mountApp(services) {
  installEscapeKeyHandler();
  installFocusTrap();
  installMarginScrolling();
  installSpaceKeyHandler();
  // Tabs share one storage, so they must also share one session.
  window.addEventListener('storage', followStoredSession);
  // Fonts otherwise load on first use, which fails once the laptop is offline.
  document.fonts.forEach((font) => font.load().catch(() => {}));
  createRoot(document.getElementById('root')).render(
    <App services={services} />
  );
}
