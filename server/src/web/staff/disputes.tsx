import type { StaffSection } from './section';

export const disputeSections: StaffSection[] = [];
