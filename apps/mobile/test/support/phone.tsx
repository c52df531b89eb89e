import { getRandomValues, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { render } from '@testing-library/react-native';
import type { AxiosInstance } from 'axios';
import { Camera } from '../native/camera';
import { datePickerModule } from '../native/datePicker';
import { Disk } from '../native/disk';
import { DocumentPicker } from '../native/documentPicker';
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
  readonly documentPicker = new DocumentPicker(this.disk);
  readonly network = new Network();
  readonly shareSheet = new ShareSheet();
  readonly webViews = new WebViews();
  readonly system = new System();
  readonly notifications = new NotificationCentre();
  readonly push = new ScriptedChannel();
  readonly backgroundTasks = new Map<string, () => Promise<unknown>>();
  /** Set in `beforeAll` to share one running app among a file's tests. */
  isShared = false;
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

  static discardUnlessShared() {
    if (!Phone.inUse.some(({ isShared }) => isShared)) Phone.discardAll();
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
  launch(path = '/') {
    this.boot();
    this.renderRoutes(path);
  }

  /** A cold start, in which the router reads `url` from the system. */
  launchFromLink(url: string) {
    this.boot();
    // Loading the router's testing library installs its mock of expo-linking.
    jest.requireActual('expo-router/testing-library');
    jest.requireMock('expo-linking').getLinkingURL = () => url;
    jest.requireActual('react-native').Linking.getInitialURL = async () => url;
    this.renderRoutes();
  }

  /** As the system does it: the app gets no chance to save anything. */
  kill() {
    if (!this.app?.alive) return;
    this.app.alive = false;
    this.unmount?.();
    this.app.kill();
  }

  private renderRoutes(path?: string) {
    // Not `renderRouter`, whose fake timers would run the app's timeouts out while the server is still answering.
    const { getMockContext } = jest.requireActual('expo-router/testing-library');
    // The router's testing library replaces this function with one that never calls its listener.
    jest.requireMock('expo-linking').addEventListener = jest.requireActual('expo-linking').addEventListener;
    const { ExpoRoot } = jest.requireActual('expo-router');
    const { PushContext } = jest.requireActual('@/contexts/PushContext');
    this.unmount = render(
      <PushContext value={this.push}>
        <ExpoRoot context={getMockContext(ROUTES)} location={path} />
      </PushContext>,
    ).unmount;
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
      'expo-document-picker': this.documentPicker.module(app),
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
