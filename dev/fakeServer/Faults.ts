import type {Unsubscribe} from '../../utils/EventEmitter';
import type {FakeRequest} from './messages';

export interface RequestFilter {
  method?: 'get' | 'post';
  /** Matches every path that starts with this text. */
  path?: string;
  matches?(request: FakeRequest): boolean;
  /** How many requests the fault affects. Default: all, until it is removed. */
  count?: number;
}

export type Fault =
  /** Answers with `status`, without handling the request. */
  | {
      type: 'status';
      status: number;
      code?: string;
      detail?: string;
      headers?: Record<string, string>;
    }
  /** Waits on the server's clock; the client's timeout still applies. */
  | {type: 'delay'; delayMs: number}
  /** Handles the request at once, and withholds the response until removal. */
  | {type: 'holdResponse'}
  /** Handles the request, then loses the connection. */
  | {type: 'dropResponse'}
  /** Answers 200 with an HTML page, without handling the request. */
  | {type: 'captivePortal'}
  /** The server is unreachable, although the phone reports a connection. */
  | {type: 'offline'}
  | {type: 'timeout'};

type ActiveFault = Fault & RequestFilter & {removal: Promise<void>};

export class Faults {
  private readonly removers = new Map<ActiveFault, Unsubscribe>();

  /** The result removes the fault. */
  add(fault: Fault & RequestFilter): Unsubscribe {
    let resolveRemoval: () => void;
    const removal = new Promise<void>(resolve => {
      resolveRemoval = resolve;
    });
    const activeFault = {...fault, removal};
    const remove = (): void => {
      this.removers.delete(activeFault);
      resolveRemoval();
    };
    this.removers.set(activeFault, remove);
    return remove;
  }

  clear(): void {
    [...this.removers.values()].forEach(remove => remove());
  }

  /** Returns the oldest fault that applies to `request`, and counts the use. */
  consumeFault(request: FakeRequest): ActiveFault | undefined {
    const fault = [...this.removers.keys()].find(candidate =>
      matchesFilter(request, candidate),
    );
    if (fault?.count) {
      fault.count -= 1;
    }
    return fault;
  }
}

function matchesFilter(request: FakeRequest, filter: RequestFilter): boolean {
  return (
    filter.count !== 0 &&
    request.method === (filter.method ?? request.method) &&
    request.path.startsWith(filter.path ?? '') &&
    (filter.matches?.(request) ?? true)
  );
}
