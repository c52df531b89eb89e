import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { pollNotices } from './notices';

const TASK = 'poll-alerts';

defineTask(TASK, () =>
  pollNotices().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);
// The user or the system may forbid background work. Alerts then come when the app opens, and by e-mail.
registerTaskAsync(TASK, { minimumInterval: 15 }).catch(() => undefined);
