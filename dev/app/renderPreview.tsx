import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type { Services } from '../../src/services';
import type { FakeNotifier } from '../standIns';
import { NotificationTray } from './device/NotificationTray';
import { LeafletMapCanvas } from './map/LeafletMapCanvas';

const getElement = (id: string): HTMLElement => {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`The page has no element with id "${id}"`);
  }
  return element;
};

export const renderPreview = (services: Services & { notifier: FakeNotifier }): void => {
  createRoot(getElement('notifications')).render(<NotificationTray notifier={services.notifier} />);
  createRoot(getElement('root')).render(<App services={services} MapCanvas={LeafletMapCanvas} />);
};
