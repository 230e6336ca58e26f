import { AppState } from 'react-native';
import { TIMING, type Timing } from '../config/timing';
import { answerWake } from '../services/backgroundTask';
import { createServices, type Services } from '../services/createServices';
import { createDevice } from '../services/device/createDevice';
import type { LiveChannel } from '../services/live/channel';
import { createSocketChannel } from '../services/live/socketChannel';
import { afterThisTest } from './cleanUp';
import { fakeModules, PhoneSystem } from './fakeModules';
import { Network } from './network';

const QUICK_RETRIES = { firstRetry: 20, longestRetry: 200 };

export interface PhoneOptions {
  timing?: Partial<Timing>;
  /** Wraps or replaces the Socket.IO channel. */
  channel?: (real: LiveChannel) => LiveChannel;
}

/**
 * A phone with its own storage, keychain, notifications and network, which runs the app's real services.
 *
 *     const phone = await launchPhone(server.url); // or createPhone, to set the phone up before the app starts
 *     phone.services.ownMaps.create('Walk');
 *     phone.setAirplaneMode(true);
 *     await phone.restart();                       // phone.services is now a new object, on the same storage
 */
export class Phone {
  system = new PhoneSystem();
  network: Network;
  /** Those of the present run, or of the next one while the app is closed. */
  services!: Services;

  private options: PhoneOptions;
  private run = { alive: false };
  private modules!: ReturnType<typeof fakeModules>;

  constructor(network: Network, options: PhoneOptions) {
    this.network = network;
    this.options = options;
    this.prepareRun();
  }

  private prepareRun() {
    this.run = { alive: true };
    this.modules = fakeModules(this.system, this.run);
    const timing = { ...TIMING, ...QUICK_RETRIES, ...this.options.timing };
    const real = createSocketChannel(this.network.url, timing);
    const channel = this.options.channel?.(real) ?? real;
    const device = createDevice(this.modules as never);
    this.services = createServices({ serverUrl: this.network.url, device, timing, channel });
  }

  async launch() {
    await this.services.start();
    return this;
  }

  /** Ends the app with no warning: what it has not written yet is lost. */
  kill() {
    this.run.alive = false;
    // Ends its timers and its socket. Its last writes go nowhere.
    void this.services.stop();
    this.network.dropConnections();
    this.prepareRun();
  }

  /** Closes the app in good order. */
  async quit() {
    await this.services.stop();
    this.kill();
  }

  async restart() {
    await this.quit();
    return this.launch();
  }

  setAirplaneMode(on: boolean) {
    this.network.state = on ? 'cut' : 'up';
    if (on) this.network.dropConnections();
    this.system.connected = !on;
    this.system.networkChanges.emit();
  }

  /** Tells this phone's services, and whatever is rendered and listens to React Native's AppState. */
  setAppState(state: 'active' | 'inactive' | 'background') {
    this.system.appStates.emit(state);
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    calls.forEach(([type, listener], index) => {
      if (type === 'change' && results[index].value.remove.mock.calls.length === 0) listener(state);
    });
  }

  /** The system runs the background task, if the app has registered one. */
  async wake() {
    if (this.system.backgroundTasks.size === 0) return null;
    const wasClosed = this.modules.runningChecks.size === 0;
    const result = await answerWake(this.modules.runningChecks, () => this.services);
    if (wasClosed) this.kill();
    return result;
  }

  /** Taps the newest notification. With the app closed, launch it next. */
  tapNotification() {
    this.system.lastResponse = { notification: { request: this.system.shown.at(-1) } };
    this.system.responses.emit(this.system.lastResponse);
  }
}

/** A new phone on which the app has not started yet. It is put away after the test. */
export async function createPhone(serverUrl: string, options: PhoneOptions = {}) {
  const phone = new Phone(await new Network(serverUrl).open(), options);
  afterThisTest(async () => {
    await phone.quit();
    await phone.network.close();
  });
  return phone;
}

export async function launchPhone(serverUrl: string, options?: PhoneOptions) {
  return (await createPhone(serverUrl, options)).launch();
}
