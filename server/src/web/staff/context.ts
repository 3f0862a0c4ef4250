import type { Response } from 'express';
import type { Dependencies } from '@/dependencies';
import type { StaffUser } from '@/modules/staff/sessions';
import type { StaffSection } from './section';

/** What the console's router establishes before a section handles a request. */
export interface StaffContext {
  dependencies: Dependencies;
  staffUser: StaffUser;
  csrfToken: string;
  sections: StaffSection[];
}

export function setStaffContext(response: Response, context: StaffContext): void {
  response.locals.staffContext = context;
}

export function getStaffContext(response: Response): StaffContext {
  return response.locals.staffContext as StaffContext;
}
