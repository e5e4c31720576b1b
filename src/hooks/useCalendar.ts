import type { LocalDate } from '../domain/dates/time';
import { useListState } from './useApp';

export function useToday(): LocalDate {
  return useListState((state) => state.today);
}

export function useTimeZone(): string {
  return useListState((state) => state.timeZone);
}
