export { ReadinessScreen as default } from '@/components/readiness/ReadinessScreen';
