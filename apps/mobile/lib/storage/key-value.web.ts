import type { keyValue as phone } from './key-value';

export const keyValue: typeof phone = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
  watch: (key, changed) => addEventListener('storage', (event) => event.key === key && changed()),
};
