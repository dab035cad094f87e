import { createRoot } from 'react-dom/client';
import App from '../App';
import { installEscapeKeyHandler } from './escapeKey';
import './page.css';

export function mountApp(services) {
  installEscapeKeyHandler();
  createRoot(document.getElementById('root')).render(
    <App services={services} />
  );
}
