import {createRoot} from 'react-dom/client';
import type {Services} from '../../../src/device/services';
import type {Phone} from '../standIns';
import {createFeedRemote} from './feedRemote';
import {Panel} from './Panel';
import {createRider} from './rider';
import './panel.css';

export function showPanel({feedUrl, streets}: Services, phone: Phone) {
  const aside = document.body.appendChild(document.createElement('aside'));
  aside.className = 'panel';
  aside.ariaLabel = 'Preview controls';
  createRoot(aside).render(
    <Panel
      phone={phone}
      rider={createRider(phone, streets)}
      feed={createFeedRemote(feedUrl, phone)}
    />,
  );
}
