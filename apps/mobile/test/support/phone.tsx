import { getRandomValues, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { render } from '@testing-library/react-native';
import type { AxiosInstance } from 'axios';
import { Camera } from '../native/camera';
import { datePickerModule } from '../native/datePicker';
import { Disk } from '../native/disk';
import { fileSystemModule } from '../native/fileSystem';
import { Keychain } from '../native/keychain';
import { manipulatorModule } from '../native/manipulator';
import { Network, PhoneFormData } from '../native/network';
import { NotificationCentre } from '../native/notificationCentre';
import { ShareSheet } from '../native/shareSheet';
import { Storage } from '../native/storage';
import { System } from '../native/system';
import { WebViews } from '../native/webViews';
import { AppProcess } from './appProcess';
import { ScriptedChannel } from './scriptedChannel';

const ROUTES = join(__dirname, '../../app');

/** Every run shares these with the tests, so that an imported `screen` shows whichever run is the current one. */
const renderer = Object.fromEntries(
  ['react', 'react/jsx-runtime', '@testing-library/react-native'].map((name) => [name, jest.requireActual(name)]),
);

/** What a phone keeps between runs of the app. One app runs at a time. */
export class Phone {
  private static readonly inUse: Phone[] = [];

  readonly disk = new Disk();
  readonly storage = new Storage();
  readonly keychain = new Keychain();
  readonly camera = new Camera(this.disk);
  readonly network = new Network();
  readonly shareSheet = new ShareSheet();
  readonly webViews = new WebViews();
  readonly system = new System();
  readonly notifications = new NotificationCentre();
  readonly push = new ScriptedChannel();
  readonly backgroundTasks = new Map<string, () => Promise<unknown>>();
  private app?: AppProcess;
  private unmount?: () => void;

  constructor() {
    Phone.inUse.push(this);
  }

  static discardAll() {
    for (const phone of Phone.inUse.splice(0)) {
      phone.kill();
      phone.disk.remove();
    }
  }

  /** Starts a run from freshly loaded modules, ending any run before it: nothing in memory carries over. */
  boot() {
    Phone.inUse.forEach((phone) => phone.kill());
    const app = (this.app = new AppProcess());
    jest.resetModules();
    for (const [name, module] of Object.entries({ ...renderer, ...this.nativeModules(app) }))
      jest.doMock(name, () => module);
    jest.doMock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
    Object.assign(globalThis, { FormData: PhoneFormData });
    this.system.attach(app, jest.requireActual('react-native'));
    jest.requireActual<{ http: AxiosInstance }>('@/services/api').http.defaults.adapter = this.network.adapter(app);
  }

  /** Boots, and renders the real routes. */
  launch(url = '/') {
    this.boot();
    // Not `renderRouter`, whose fake timers would run the app's timeouts out while the server is still answering.
    const { getMockContext } = jest.requireActual('expo-router/testing-library');
    const { ExpoRoot } = jest.requireActual('expo-router');
    const { PushContext } = jest.requireActual('@/contexts/PushContext');
    this.unmount = render(
      <PushContext value={this.push}>
        <ExpoRoot context={getMockContext(ROUTES)} location={url} />
      </PushContext>,
    ).unmount;
  }

  /** As the system does it: the app gets no chance to save anything. */
  kill() {
    if (!this.app?.alive) return;
    this.app.alive = false;
    this.unmount?.();
    this.app.kill();
  }

  private nativeModules(app: AppProcess) {
    return {
      '@react-native-async-storage/async-storage': this.storage.module(app),
      '@react-native-community/datetimepicker': datePickerModule,
      'expo-background-task': {
        BackgroundTaskResult: { Success: 1, Failed: 2 },
        registerTaskAsync: async () => undefined,
      },
      'expo-crypto': { randomUUID, getRandomValues },
      'expo-file-system': fileSystemModule(app, this.disk),
      'expo-image-manipulator': manipulatorModule(app, this.disk),
      'expo-image-picker': this.camera.module(app),
      'expo-network': this.network.module(app),
      'expo-notifications': this.notifications.module(app),
      'expo-secure-store': this.keychain.module(app),
      'expo-sharing': this.shareSheet.module(app),
      'expo-task-manager': {
        defineTask: (name: string, run: () => Promise<unknown>) => this.backgroundTasks.set(name, run),
      },
      'react-native-webview': this.webViews.module(),
    };
  }
}
