import type { StaffSection } from './section';

export const filingSections: StaffSection[] = [];
