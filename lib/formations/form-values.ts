import type { FormationInput, FormationSummary, User } from '@/lib/api/generated';
import { parseDecimal } from '@/shared/decimals';
import {
  FULL_OWNERSHIP_BASIS_POINTS,
  hasValidSuffix,
  NAME_SUFFIXES,
  PERCENT_DECIMAL_COUNT,
  removeSuffix,
  sumBasisPoints,
  type EntityType,
  type FormationState,
  type FormationStep,
} from '@/shared/formation';

export interface FormationValues {
  entityType: EntityType;
  state: FormationState;
  name: string;
  members: { name: string; percent: string }[];
  agentKind: 'provided' | 'own';
  registeredAgent: { name: string; line1: string; city: string; zip: string };
}

const EMPTY_AGENT = { name: '', line1: '', city: '', zip: '' };

/** Returns the typed percent, or 0 when the text is not a percent from 0 to 100. */
export function readPercent(text: string): number {
  const result = parseDecimal(text.replace('%', ''), PERCENT_DECIMAL_COUNT);
  return result.isValid && result.value <= FULL_OWNERSHIP_BASIS_POINTS ? result.value / 100 : 0;
}

export function sumMemberBasisPoints(members: FormationValues['members']): number {
  return sumBasisPoints(members.map(({ percent }) => readPercent(percent)));
}

/** Gives `name` a suffix of `entityType`, unless it has one or is empty. */
export function fitSuffix(name: string, entityType: EntityType): string {
  const baseName = removeSuffix(name);
  if (!baseName || hasValidSuffix(name, entityType)) return name;
  return `${baseName} ${NAME_SUFFIXES[entityType][0]}`;
}

/** Starts from the cheapest choice, with the owner as the only member. */
export function buildNewValues(user: User | undefined): FormationValues {
  return {
    entityType: 'llc',
    state: 'WY',
    name: fitSuffix(user?.businessName ?? '', 'llc'),
    members: [{ name: user?.legalName ?? '', percent: '100' }],
    agentKind: 'provided',
    registeredAgent: EMPTY_AGENT,
  };
}

export function buildSavedValues(
  formation: FormationSummary,
  defaults: FormationValues,
): FormationValues {
  const { kind = 'provided', ...agent } = formation.registeredAgent ?? {};
  const members = formation.members.map(({ name, percent }) => ({
    name,
    percent: percent > 0 ? String(percent) : '',
  }));
  return {
    entityType: formation.entityType ?? defaults.entityType,
    state: formation.state ?? defaults.state,
    name: formation.name,
    members: members.length > 0 ? members : defaults.members,
    agentKind: kind,
    registeredAgent: { ...EMPTY_AGENT, ...agent },
  };
}

export function buildFormationInput(
  { agentKind, registeredAgent, members, ...values }: FormationValues,
  step: FormationStep,
): Required<FormationInput> {
  return {
    ...values,
    members: members.map(({ name, percent }) => ({ name, percent: readPercent(percent) })),
    registeredAgent:
      agentKind === 'own' ? { kind: 'own', ...registeredAgent } : { kind: 'provided' },
    step,
  };
}
