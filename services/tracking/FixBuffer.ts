import type {Fix} from '../../models/position';
import type {TrackRecord} from '../../models/track';
import type {AppContext} from '../contexts';

const OWNER_KEY = 'recordingTrackId';
/** Bounds the memory, and the time for which one page occupies the JavaScript thread. */
const PAGE_SIZE = 100;

/**
 * The native recorder and its buffer. All users of the phone share them, so the
 * buffer has one owning track, and its fixes are given to no other.
 */
export class FixBuffer {
  constructor(private readonly context: AppContext) {}

  async isOwnedBy(trackId: string): Promise<boolean> {
    return (
      (await this.context.device.keyValueStore.getItem(OWNER_KEY)) === trackId
    );
  }

  async acquireOwnership(trackId: string): Promise<void> {
    await this.discardFixes();
    await this.context.device.keyValueStore.setItem(OWNER_KEY, trackId);
  }

  /** Safe to repeat. It applies the current permissions and language. */
  startCollection({name}: Pick<TrackRecord, 'name'>): Promise<void> {
    const {device, translator} = this.context;
    return device.backgroundLocation.start({
      title: translator.t('tracking.notificationTitle'),
      text: name,
    });
  }

  async stopCollection(): Promise<void> {
    const {backgroundLocation, keyValueStore} = this.context.device;
    await backgroundLocation.stop();
    await keyValueStore.removeItem(OWNER_KEY);
    await this.discardFixes();
  }

  /** Deletes each page only after `storeFixes` has resolved for it. */
  async consumeFixes(
    storeFixes: (fixes: Fix[]) => Promise<void>,
  ): Promise<void> {
    const {backgroundLocation} = this.context.device;
    let fixes;
    do {
      fixes = await backgroundLocation.readFixes(PAGE_SIZE);
      if (fixes.length > 0) {
        await storeFixes(fixes);
        await backgroundLocation.deleteFixes(fixes.map(({id}) => id));
      }
    } while (fixes.length >= PAGE_SIZE);
  }

  private discardFixes(): Promise<void> {
    return this.consumeFixes(async () => {});
  }
}
