import type {Services} from './createServices';

/** Uploads what is due while the app has no UI. */
export async function runBackgroundTask(services: Services): Promise<void> {
  await services.start();
  await services.session.current.get()?.services.sync.run();
}
