export { ComparePage } from './ui/ComparePage';
