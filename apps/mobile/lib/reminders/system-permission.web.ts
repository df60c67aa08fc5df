import type * as phone from './system-permission';

export const readPermission: typeof phone.readPermission = async () => {
  if (typeof Notification === 'undefined') return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
};

export const requestPermission: typeof phone.requestPermission = async () => {
  await Notification.requestPermission();
};

export const openNotificationSettings: typeof phone.openNotificationSettings = undefined;
