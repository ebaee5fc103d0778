import type {Unsubscribe} from '../../utils/EventEmitter';

/**
 * One run of the app. JavaScript objects cannot be killed, so termination cuts
 * them off instead: their subscriptions and timers are cancelled, and their
 * pending device calls never settle.
 */
export class FakeProcess {
  private isTerminated = false;
  private readonly subscriptions = new Set<Unsubscribe>();

  /** Ties the results of `target`'s methods to the lifetime of the process. */
  bindObject<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get: (_target, key) => {
        const member: unknown = Reflect.get(target, key);
        return typeof member === 'function'
          ? (...args: unknown[]) => this.bindResult(member.apply(target, args))
          : member;
      },
    });
  }

  terminate(): void {
    this.isTerminated = true;
    [...this.subscriptions].forEach(unsubscribe => unsubscribe());
  }

  private bindResult(result: unknown): unknown {
    if (result instanceof Promise) {
      return result.finally(() =>
        this.isTerminated ? new Promise(() => {}) : undefined,
      );
    }
    return typeof result === 'function'
      ? this.trackSubscription(result as Unsubscribe)
      : result;
  }

  /** Calls `cancel` at termination, unless the result is called first. */
  trackSubscription(cancel: Unsubscribe): Unsubscribe {
    const unsubscribe = (): void => {
      this.subscriptions.delete(unsubscribe);
      cancel();
    };
    this.subscriptions.add(unsubscribe);
    if (this.isTerminated) {
      unsubscribe();
    }
    return unsubscribe;
  }
}
