import '@testing-library/react-native/dont-cleanup-after-each';
import { configure } from '@testing-library/react-native';
import { Phone } from './phone';

// The app runs on real timers against a real server, so updates arrive outside `act`, as they do on a phone.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
configure({ asyncUtilTimeout: 50_000 });

afterEach(() => Phone.discardUnlessShared());
afterAll(() => Phone.discardAll());
