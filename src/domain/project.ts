import type { Weekday } from './local-date-time';

export interface WeekStart {
  weekStartDay: Weekday;
  weekStartHour: number;
}

export interface ProjectSettings extends WeekStart {
  name: string;
  weekendDays: Weekday[];
  currencyCode: string;
}

export interface Project extends ProjectSettings {
  id: number;
  createdAt: string;
  sortOrder: number;
}

export function isSameWeekStart(first: WeekStart, second: WeekStart): boolean {
  return first.weekStartDay === second.weekStartDay && first.weekStartHour === second.weekStartHour;
}

export function isSameWeekend(first: Weekday[], second: Weekday[]): boolean {
  return first.length === second.length && first.every((weekday) => second.includes(weekday));
}
