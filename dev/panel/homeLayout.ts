import type { Device, Group, RoutineAction, RoutineKind } from '@sconce/core/model';

export type LayoutDevice = Pick<Device, 'id' | 'name'> & Partial<Device>;

/** A group step names its group in `targetId`. */
export type LayoutRoutines = Partial<Record<RoutineKind, RoutineAction[]>>;

/** Describes a furnished home. The sample, the journeys and the benchmarks all start from one. */
export interface HomeLayout {
  name: string;
  rooms: { name: string; isExpanded?: boolean; devices: LayoutDevice[] }[];
  groups?: Pick<Group, 'name' | 'type' | 'memberIds'>[];
  routines?: LayoutRoutines;
  /** Adds a generated day of readings for each outlet that is plugged in. */
  hasHistory?: boolean;
}
