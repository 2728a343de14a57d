/** In the secure store. */
export const SESSION_KEY = 'session';
/** In AsyncStorage. */
export const INSTALL_MARKER_KEY = 'install-marker';
