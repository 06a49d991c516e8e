export { Calendar, type CalendarLevel, CalendarSheet } from './CalendarSheet';
export { DateField } from './DateField';
export { useToday } from './useToday';
