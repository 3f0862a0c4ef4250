/** Change the version whenever the text at `PROTECTION_TERMS_PATH` changes. Requests record it. */
export const PROTECTION_TERMS_VERSION = '2027-01';
export const PROTECTION_TERMS_PATH = '/legal/protection-terms';
