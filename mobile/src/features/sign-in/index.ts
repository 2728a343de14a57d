export { useCloseSignInScreens, useSignInFlowEnd } from './model/signInScreens';
export { BenefitList } from './ui/BenefitList';
export { SignInPrompt } from './ui/SignInPrompt';
