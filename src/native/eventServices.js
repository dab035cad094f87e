import DateTimeInput from './DateTimeInput';

export function createEventServices() {
  return { DateTimeInput };
}
