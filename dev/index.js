/** Entry point of the browser preview. It hands fakes to the same App that the phones run. */
import axios from 'axios';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { createPreviewStorage } from './createPreviewStorage';
import { ReminderTray } from './ReminderTray';
import { setFontScale } from './setFontScale';
import { Workbench } from './Workbench';

const WORKBENCH_MIN_WIDTH = 900;

// Chromium's XMLHttpRequest logs an error for the User-Agent header that Open Food Facts requires.
axios.defaults.adapter = 'fetch';

// Phones detach the inactive tabs by default, and browsers only on request.
enableScreens();

async function startPreview() {
  const root = createRoot(document.getElementById('root'));
  const query = Object.fromEntries(new URLSearchParams(location.search));
  if (window.innerWidth >= WORKBENCH_MIN_WIDTH && query.frame !== 'off') {
    root.render(<Workbench initialQuery={query} />);
    return;
  }

  setFontScale(Number(query.fontScale ?? 1));
  const now = query.now ? new Date(query.now).getTime() : Date.now();
  const loadingStart = performance.now();
  const [storage] = await Promise.all([
    createPreviewStorage(query, now),
    ...[...document.fonts].map(font => font.load()),
  ]);
  // The benchmark leaves this span out of the app's start.
  performance.measure('previewLoading', { start: loadingStart });
  const services = createPreviewServices(query, storage, now);
  const initialRoute = query.screen && {
    name: query.screen,
    params: query.params && JSON.parse(query.params),
  };
  // The workbench, the browser tests and the scripts drive the app through this object.
  window.preview = { services, setFontScale };
  root.render(
    <>
      <App services={services} initialRoute={initialRoute} />
      <ReminderTray scheduler={services.scheduler} />
    </>,
  );
}

startPreview().catch(error => {
  document.body.textContent = error.message;
  throw error;
});
