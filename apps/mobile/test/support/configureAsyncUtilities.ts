import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native/pure';

// Precedes the automatic cleanup, which yields to timers that would update the tree outside `act`.
afterEach(cleanupAsync);

// React Native loads its modules lazily, so a file's first render includes their transformation.
configure({ asyncUtilTimeout: 20_000 });

notifyManager.setNotifyFunction((notify) => void act(notify));

// The query cache's five-minute garbage-collection timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
