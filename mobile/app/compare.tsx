export { ComparePage as default } from '@/pages/compare';
