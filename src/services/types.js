/**
 * What an entry point hands to `<App services>`. Each `subscribe` and `add…Listener` function
 * returns a function that unsubscribes.
 *
 * @typedef {object} Services
 * @property {{apiUrl: string, privacyPolicyUrl?: string, version: string}} config
 * @property {KeyValueStorage} tokenStorage Encrypted storage for the session.
 * @property {KeyValueStorage} cacheStorage
 * @property {{clear: () => Promise<unknown>}} fileCache Images, picked photos and shared reports.
 * @property {{isNew: () => Promise<boolean>, markAsUsed: () => Promise<void>}} installation
 * @property {typeof import('socket.io-client').io} createSocket
 * @property {{subscribe: (listener: (isOnline: boolean) => void) => () => void}} network
 * @property {{subscribe: (listener: (isForeground: boolean) => void) => () => void}} appState
 * @property {() => string[]} getDeviceLanguages
 * @property {(saveToken: PushGateway['register']) => PushGateway} createPushGateway
 * @property {(listener: (link: Omit<PushTap, 'type'>) => void) => () => void} addLinkListener
 * @property {PhotoLibrary} photoLibrary
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {() => Promise<void>} openSettings
 * @property {(url: string) => Promise<unknown>} openUrl
 * @property {(file: {name: string, mimeType: string, content: string}) => Promise<void>} shareFile
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {{token: string, platform: 'ios' | 'android'}} DeviceToken
 * @typedef {{type: string, shopId: string, targetRef: string}} PushTap
 *
 * @typedef {object} PushGateway
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermission
 * @property {() => Promise<unknown>} requestPermission
 * @property {() => Promise<DeviceToken>} getDeviceToken
 * @property {(token: string, platform: string) => Promise<unknown>} register
 * @property {(token: string | null) => Promise<unknown>} unregister The token is null when this run has not read it.
 * @property {() => Promise<unknown>} dismissNotifications
 * @property {(listener: (deviceToken: DeviceToken) => void) => () => void} addTokenListener
 * @property {(listener: (tap: PushTap) => void) => () => void} addTapListener Also delivers the tap that started the app.
 */

/**
 * @typedef {{uri: string, width: number, height: number, byteCount: number}} PickedPhoto
 *
 * @typedef {object} PhotoLibrary
 * @property {() => Promise<'granted' | 'limited' | 'denied' | 'blocked'>} requestPermission
 * @property {() => Promise<PickedPhoto | null>} pickPhoto Resolves to null when cancelled.
 * @property {(photo: PickedPhoto, size: number) => Promise<{uri: string, formPart: unknown}>} resizePhoto Makes a square JPEG of at most `size` px.
 */

/**
 * The picker is open while it is mounted. Days are YYYY-MM-DD.
 *
 * @typedef {object} DatePickerProps
 * @property {string} title
 * @property {string} day
 * @property {string} [maxDay]
 * @property {(day: string) => void} onConfirm
 * @property {() => void} onDismiss
 */

export {};
