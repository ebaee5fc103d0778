import type {OpenSocket, SocketOptions} from '../../device/Socket';
import type {FakeAccounts} from './FakeAccounts';

/** The `/live` WebSocket. */
export class FakeLiveUpdates {
  private readonly orgIdsBySocket = new Map<SocketOptions, string | null>();

  constructor(private readonly accounts: FakeAccounts) {}

  openSocket: OpenSocket = socket => {
    const {token} = JSON.parse(socket.firstMessage) as {token: string};
    const user = this.accounts.findUserByToken(token);
    this.orgIdsBySocket.set(socket, user?.orgId ?? null);
    Promise.resolve()
      .then(() => this.accounts.assertAccess(token, 'licensed'))
      .then(
        () => this.sendMessage(socket, {type: 'ready'}),
        () => this.closeSocket(socket),
      );
    return () => {
      this.orgIdsBySocket.delete(socket);
    };
  };

  publishChange(orgId: string, topic: string): void {
    [...this.orgIdsBySocket]
      .filter(([, socketOrgId]) => socketOrgId === orgId)
      .forEach(([socket]) =>
        this.sendMessage(socket, {type: 'changed', topic}),
      );
  }

  /** Drops every connection, as a server restart does. */
  closeSockets(): void {
    [...this.orgIdsBySocket.keys()].forEach(socket => this.closeSocket(socket));
  }

  private sendMessage(socket: SocketOptions, message: object): void {
    if (this.orgIdsBySocket.has(socket)) {
      socket.onMessage(JSON.stringify(message));
    }
  }

  private closeSocket(socket: SocketOptions): void {
    if (this.orgIdsBySocket.delete(socket)) {
      socket.onClose();
    }
  }
}
