export { SchedulesScreen as default } from '@/components/schedules/SchedulesScreen';
