import type { Notifier } from '../../src/services/notifier';
import { previewSettings } from '../previewSettings';

export function createBrowserNotifier(): Notifier {
  const isGranted = () => !previewSettings.getState().isNotificationDenied;
  return {
    requestPermission: async () => (isGranted() ? 'granted' : 'denied'),
    hasPermission: async () => isGranted(),
    schedule: async (schedule) => console.info('Reminders scheduled', schedule),
    cancel: async () => undefined,
  };
}
