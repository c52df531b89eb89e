export { MeetingScreen as default } from '@/components/committees/MeetingScreen';
