import type {Services} from './createServices';

/**
 * Stores buffered fixes while the app has no UI, and keeps the process alive
 * for any upload that follows. Android calls it about once a second.
 */
export async function runBackgroundTask(services: Services): Promise<void> {
  await services.start();
  const userServices = services.session.current.get()?.services;
  await userServices?.tracking.recorder.drainFixes();
  await userServices?.sync.waitUntilIdle();
}
