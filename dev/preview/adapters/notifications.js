/** Tests read `scheduled`, and press a notification with `pressListener(data)`. */
export const notificationCenter = {scheduled: [], pressListener: null};

export const notifications = {
  async replaceNotifications(localNotifications) {
    notificationCenter.scheduled = localNotifications;
  },
  async clearNotifications() {
    notificationCenter.scheduled = [];
  },
  isPermissionDenied: async () => false,
  subscribeToPresses(listener) {
    notificationCenter.pressListener = listener;
    return () => {
      notificationCenter.pressListener = null;
    };
  },
};
