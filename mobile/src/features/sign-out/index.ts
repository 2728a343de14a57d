export { DeleteAccountButton } from './ui/DeleteAccountButton';
export { SignOutButton } from './ui/SignOutButton';
