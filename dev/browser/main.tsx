import {createRoot} from 'react-dom/client';
import App from '../../App';
import {readPack} from '../../src/core/pack';
import {createStreets} from '../../src/core/routing';
import type {Services} from '../../src/device/services';
import type {PreviewSettings} from '../previewSettings';
import {createPhone, createStandIns} from './standIns';
import {readSwitches} from './switches';

async function readPackFile(path: string): Promise<unknown> {
  const response = await fetch(`/pack/${path}`);
  if (!response.ok) {
    throw new Error(`The map pack has no file ${path}.`);
  }
  return response.json();
}

function createServices(settings: PreviewSettings): Services {
  const {city, start} = settings;
  const {position, locationState, feedUrl} = readSwitches(window.location.href);
  const pack = readPack(settings.manifest, readPackFile);
  const streets = createStreets(pack.streets);
  window.phone = createPhone(
    position ?? start ?? city.centre,
    locationState ?? (start ? 'precise' : 'browser'),
  );
  return {
    city,
    feedUrl: feedUrl ?? window.location.origin + settings.feedPath,
    pack,
    streets,
    router: streets,
    ...createStandIns(window.phone),
  };
}

function addPanelOnceWide(services: Services) {
  // The same width as in frame.css.
  const wide = window.matchMedia('(min-width: 760px)');
  const add = async () =>
    (await import('./panel')).showPanel(services, window.phone);
  if (wide.matches) {
    add();
  } else {
    wide.addEventListener('change', add, {once: true});
  }
}

// A browser ties a touch to the marker under it, and would drop the gesture when
// markers change order. A phone ties it to the map.
document.addEventListener('pointerdown', ({target, pointerId}) =>
  (target as Element)
    .closest('[data-testid^="marker-"], [data-testid^="cluster-"]')
    ?.parentElement?.setPointerCapture(pointerId),
);

const root = createRoot(document.getElementById('app')!);
try {
  const settings = JSON.parse(document.getElementById('settings')!.textContent);
  const services = createServices(settings);
  root.render(<App services={services} />);
  addPanelOnceWide(services);
} catch (error) {
  root.render(
    <p className="refusal" role="alert">
      {(error as Error).message}
    </p>,
  );
}
