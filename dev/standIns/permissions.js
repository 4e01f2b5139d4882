// The browser preview keeps the phone's permissions in localStorage, where a test can set them.

const getKey = (name) => `dev.${name}Permission`;

export const getPermission = (name) => localStorage.getItem(getKey(name)) ?? 'granted';

export const setPermission = (name, permission) => localStorage.setItem(getKey(name), permission);

export async function requestPermission(name) {
  if (getPermission(name) === 'undetermined') setPermission(name, 'granted');
  return getPermission(name);
}
