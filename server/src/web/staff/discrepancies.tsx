import type { StaffSection } from './section';

export const discrepancySections: StaffSection[] = [];
