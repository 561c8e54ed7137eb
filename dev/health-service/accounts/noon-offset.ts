import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { MINUTE_MS, type LocalDate } from '@/domain/dates';

export function getNoonOffsetMin(date: LocalDate, timeZone: string): number {
  const noon = `${date}T12:00:00`;
  return (Date.parse(`${noon}Z`) - fromZonedTime(noon, timeZone).getTime()) / MINUTE_MS;
}
