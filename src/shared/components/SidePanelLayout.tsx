export { useHasTwoColumns } from '@/shared/hooks/windowSize';
