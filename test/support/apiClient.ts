import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

export const PASSWORD = 'correct horse battery';

/** Calls the server's HTTP API directly, without the app's client. */
export class ApiClient {
  constructor(serverUrl, session = {}) {
    Object.assign(this, { serverUrl, ...session });
  }

  static async signUp(serverUrl, email = `${randomUUID()}@example.com`) {
    const { body } = await new ApiClient(serverUrl).request('POST', '/auth/sign-up', {
      email,
      password: PASSWORD,
    });
    return new ApiClient(serverUrl, { ...body, email });
  }

  /** Returns a client with a new session of the same account. */
  async signInAgain(serverUrl = this.serverUrl) {
    const { body } = await this.request('POST', '/auth/sign-in', {
      email: this.email,
      password: PASSWORD,
    });
    return new ApiClient(serverUrl, { ...body, email: this.email });
  }

  async request(method, path, body, headers = {}) {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }

  /** Ends the account's other sessions. */
  changePassword() {
    return this.request('POST', '/auth/change-password', {
      currentPassword: PASSWORD,
      newPassword: 'another password',
    });
  }

  putRecord(kind, fields) {
    return this.request('PUT', `/sync/${kind}`, { updatedAt: new Date().toISOString(), ...fields });
  }

  async pullRecords(cursor = '') {
    return (await this.request('GET', `/sync?cursor=${cursor}`)).body;
  }

  sendCommand(serial, property, value, extraFields) {
    return this.request('POST', `/relay/devices/${serial}/command`, {
      property,
      value,
      ...extraFields,
    });
  }

  async createHome(serials = []) {
    const homeId = randomUUID();
    await this.putRecord('homes', { id: homeId, name: 'Flat' });
    for (const id of serials) await this.putRecord('devices', { id, homeId, name: id, model: 'P' });
    return homeId;
  }

  async createBridgeCode(homeId) {
    return (await this.request('POST', `/homes/${homeId}/bridge/codes`)).body.code;
  }

  async createBridgeToken(homeId) {
    const code = await this.createBridgeCode(homeId);
    return (await this.request('POST', '/bridge/link', { code })).body.token;
  }

  async createInviteCode(homeId) {
    return (await this.request('POST', `/homes/${homeId}/invites`)).body.code;
  }

  async addMember(homeId) {
    const member = await ApiClient.signUp(this.serverUrl);
    await member.request('POST', '/invites/accept', { code: await this.createInviteCode(homeId) });
    return member;
  }

  /** Resolves once the server has accepted or refused `token`. */
  async openSocket(path = '/realtime', token = this.token) {
    const socket = new WebSocket(this.serverUrl.replace('http', 'ws') + path);
    const connection = {
      socket,
      messages: [],
      closeCode: undefined,
      send: (message) => socket.send(JSON.stringify(message)),
      listMessages: (type) => connection.messages.filter((message) => message.type === type),
    };
    socket.on('message', (data) => connection.messages.push(JSON.parse(data)));
    socket.on('close', (code) => (connection.closeCode = code));
    await once(socket, 'open');
    connection.send({ type: 'hello', token, sentAt: 0 });
    await Promise.race([once(socket, 'message'), once(socket, 'close')]);
    return connection;
  }

  async watchHome(homeId) {
    const connection = await this.openSocket();
    connection.send({ type: 'watch', homeId });
    return connection;
  }
}
