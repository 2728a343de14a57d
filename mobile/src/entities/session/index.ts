export { addSessionInterceptors } from './api/interceptors';
export { useAccountSync } from './api/useAccountSync';
export { useLiveEvents } from './api/useLiveEvents';
export { usePendingSignOuts } from './api/usePendingSignOuts';
export { useUserQueryCleanup } from './api/userQueries';
export {
  getSession,
  restoreSession,
  setSession,
  updateUser,
  useSession,
  useUser,
} from './model/sessionStore';
export { endSignInFlow, hideSignInPrompt, requireSignIn, useSignInFlow } from './model/signInFlow';
