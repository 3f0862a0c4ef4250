import { scaleDecimal } from './decimals';
import { parseZipCode } from './identity';

export const ENTITY_TYPES = ['llc', 'c_corp'] as const;
export const FORMATION_STATES = ['DE', 'WY'] as const;
export const FORMATION_STEPS = ['entity', 'state', 'name', 'members', 'agent', 'review'] as const;
export const MAXIMUM_MEMBER_COUNT = 20;
export const PERCENT_DECIMAL_COUNT = 2;
export const FULL_OWNERSHIP_BASIS_POINTS = 10_000;

export type EntityType = (typeof ENTITY_TYPES)[number];
export type FormationState = (typeof FORMATION_STATES)[number];
export type FormationStep = (typeof FORMATION_STEPS)[number];

export interface Member {
  name: string;
  percent: number;
}

/** An owner's own agent needs a street address in the state of formation. */
export type RegisteredAgent =
  { kind: 'provided' } | { kind: 'own'; name: string; line1: string; city: string; zip: string };

/** The endings that a form offers. `hasValidSuffix` also accepts their variants. */
export const NAME_SUFFIXES = { llc: ['LLC', 'L.L.C.'], c_corp: ['Inc.', 'Corp.'] } as const;

const SUFFIX_PATTERNS: Record<EntityType, RegExp> = {
  llc: /[\s,]+(llc|l\.l\.c)\.?$/i,
  c_corp: /[\s,]+(inc|corp)\.?$/i,
};
const FLAGGED_WORD_PATTERN = /\b(bank(s|ing)?|trusts?|universit(y|ies)|insurance)\b/g;
const POST_OFFICE_BOX_PATTERN = /\b(p\.? ?o\.?|post office) ?box\b/i;
const ZIP_CODE_PATTERNS: Record<FormationState, RegExp> = {
  DE: /^19[7-9]/,
  WY: /^(82|83[01]|83414)/,
};

/** Removes either entity type's suffix: "Vega Studio, LLC" gives "Vega Studio". */
export function removeSuffix(name: string): string {
  const trimmedName = name.trim();
  const pattern = Object.values(SUFFIX_PATTERNS).find((candidate) => candidate.test(trimmedName));
  return pattern ? trimmedName.replace(pattern, '') : trimmedName;
}

export function hasValidSuffix(name: string, entityType: EntityType): boolean {
  return SUFFIX_PATTERNS[entityType].test(name.trim()) && /[\p{L}\p{N}]/u.test(removeSuffix(name));
}

/** Lists the words of `name` that states restrict, in lower case. Staff review them. */
export function listFlaggedWords(name: string): string[] {
  return [...new Set(name.toLowerCase().match(FLAGGED_WORD_PATTERN))];
}

/** Sums in hundredths of a percent: as floats, 33.4 + 33.3 + 33.3 is not 100. */
export function sumBasisPoints(percents: number[]): number {
  return percents.reduce(
    (total, percent) => total + Number(scaleDecimal(percent, PERCENT_DECIMAL_COUNT)),
    0,
  );
}

/** Returns percents that total exactly 100. The first members receive the remainder. */
export function splitEvenly(memberCount: number): number[] {
  const shareBasisPoints = Math.floor(FULL_OWNERSHIP_BASIS_POINTS / memberCount);
  const remainder = FULL_OWNERSHIP_BASIS_POINTS % memberCount;
  return Array.from(
    { length: memberCount },
    (_, index) => (shareBasisPoints + (index < remainder ? 1 : 0)) / 100,
  );
}

export function isPostOfficeBox(streetAddress: string): boolean {
  return POST_OFFICE_BOX_PATTERN.test(streetAddress);
}

export function isZipCodeInState(zip: string, state: FormationState): boolean {
  return ZIP_CODE_PATTERNS[state].test(parseZipCode(zip) ?? '');
}
