// A phone's notification tray and task scheduler. It has no way to get a push
// token, so code that asked a vendor for one would throw.
const definedTasks = new Map();
const tapListeners = new Set<(response: unknown) => void>();

const switchedOn = () => ({
  /** What the teacher answers when asked, or has since set. */
  allows: true,
  tray: [],
  lastTap: null,
  scheduledTasks: new Set(),
});

export const phone = {
  ...switchedOn(),
  tap(request) {
    phone.lastTap = { notification: { request } };
    const response = phone.lastTap;
    tapListeners.forEach(listener => listener(response));
  },
  runTasks: () =>
    Promise.all(
      [...phone.scheduledTasks].map(name => definedTasks.get(name)())
    ),
};

export const resetPhone = () => Object.assign(phone, switchedOn());

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => ({ granted: phone.allows }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: phone.allows })),
  scheduleNotificationAsync: async request => phone.tray.push(request),
  dismissAllNotificationsAsync: async () => void (phone.tray = []),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

export const taskManager = {
  defineTask: (name, task) => definedTasks.set(name, task),
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async name => phone.scheduledTasks.add(name),
  unregisterTaskAsync: async name => phone.scheduledTasks.delete(name),
};
