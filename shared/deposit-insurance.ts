/** The disclosure that the app and statements print, word for word. */
export function buildInsuranceStatement(bankName: string): string {
  return [
    `Paidwick is a financial technology company, not a bank. Your money is held at ${bankName}, Member FDIC.`,
    `FDIC insurance of up to $250,000 covers only the failure of ${bankName}, and pass-through conditions apply.`,
    'Invoice protection is not insured.',
  ].join(' ');
}
