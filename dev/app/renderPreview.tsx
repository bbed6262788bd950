import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type { Services } from '../../src/services';
import type { FakeNotifier } from '../standIns';
import { NotificationTray } from './device/NotificationTray';
import { LeafletMapCanvas } from './map/LeafletMapCanvas';

/** A window wider than a tablet, with a mouse. */
const DESKTOP_MEDIA_QUERY = '(min-width: 1025px) and (pointer: fine)';

const getElement = (id: string): HTMLElement => {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`The page has no element with id "${id}"`);
  }
  return element;
};

/** Loads this page again in a phone-sized frame, where the app measures a phone's window. */
const renderPhoneFrame = (): void => {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Headland';
  frame.src = window.location.href;
  document.body.replaceChildren(frame);
};

export const renderPreview = (
  createServices: () => Services & { notifier: FakeNotifier },
): void => {
  if (window.matchMedia(DESKTOP_MEDIA_QUERY).matches) {
    renderPhoneFrame();
    return;
  }
  const services = createServices();
  createRoot(getElement('notifications')).render(<NotificationTray notifier={services.notifier} />);
  createRoot(getElement('root')).render(<App services={services} MapCanvas={LeafletMapCanvas} />);
};
