import {
  FULL_OWNERSHIP_BASIS_POINTS,
  hasValidSuffix,
  isPostOfficeBox,
  isZipCodeInState,
  NAME_SUFFIXES,
  sumBasisPoints,
  type FormationState,
  type Member,
  type RegisteredAgent,
} from '@shared/formation';
import { parseZipCode, US_STATES } from '@shared/identity';
import { createRefusal, type Problem } from '@/http/problem';
import type { FilingRequest } from '@/providers/filings';
import type { FormationRow } from './tables';

export type Filing = Omit<FilingRequest, 'operationId'>;

function createMissingFieldRefusal(field: string, userMessage: string): Problem {
  return createRefusal({ code: 'invalid_input', detail: `${field} is empty`, userMessage, field });
}

function assertValidMembers(members: Member[]): void {
  for (const [index, { name, percent }] of members.entries()) {
    if (!name) throw createMissingFieldRefusal(`members.${index}.name`, "Enter each owner's name.");
    if (percent === 0) {
      throw createMissingFieldRefusal(`members.${index}.percent`, 'Give each owner a share.');
    }
  }
  const totalBasisPoints = sumBasisPoints(members.map(({ percent }) => percent));
  if (totalBasisPoints === FULL_OWNERSHIP_BASIS_POINTS) return;
  throw createRefusal({
    code: 'invalid_percent_total',
    detail: `members' percents total ${totalBasisPoints / 100}, not 100`,
    userMessage: `Ownership must total 100%. It totals ${totalBasisPoints / 100}% now.`,
    field: 'members',
  });
}

function parseAgent(agent: RegisteredAgent | null, state: FormationState): RegisteredAgent {
  if (!agent) throw createMissingFieldRefusal('registeredAgent', 'Choose a registered agent.');
  if (agent.kind === 'provided') return agent;

  const emptyField = (['name', 'line1', 'city', 'zip'] as const).find((field) => !agent[field]);
  if (emptyField) {
    throw createMissingFieldRefusal(
      `registeredAgent.${emptyField}`,
      "Enter your agent's name and full address.",
    );
  }
  const zip = parseZipCode(agent.zip);
  const isBox = isPostOfficeBox(agent.line1);
  if (zip && isZipCodeInState(zip, state) && !isBox) return { ...agent, zip };
  throw createRefusal({
    code: 'invalid_agent_address',
    detail: `registeredAgent has no street address in state ${state}`,
    userMessage: `Your agent needs a street address in ${US_STATES[state]}.`,
    field: isBox ? 'registeredAgent.line1' : 'registeredAgent.zip',
  });
}

/** Returns the complete filing, or throws a 422 that names the first field to correct. */
export function parseFiling(row: FormationRow): Filing {
  const { entityType, state, name, members } = row;
  if (!entityType) throw createMissingFieldRefusal('entityType', 'Choose an LLC or a C Corp.');
  if (!state) throw createMissingFieldRefusal('state', 'Choose Delaware or Wyoming.');
  if (!hasValidSuffix(name, entityType)) {
    throw createRefusal({
      code: 'invalid_name_suffix',
      detail: `name lacks a suffix for entityType ${entityType}`,
      userMessage: `The name must end with ${NAME_SUFFIXES[entityType].join(' or ')}`,
      field: 'name',
    });
  }
  assertValidMembers(members);
  const registeredAgent = parseAgent(row.registeredAgent, state);
  return { entityType, state, name, members, registeredAgent };
}
