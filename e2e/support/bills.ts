import moment from 'moment';

export async function addPayee(
  owner,
  billerName: string,
  accountAtBiller: string,
  nickname?: string,
) {
  const { items } = await owner.api.get(`/billers?query=${encodeURIComponent(billerName)}`);
  return owner.api.post('/payees', { billerId: items[0].id, accountAtBiller, nickname });
}

/** Returns the owner's date `dayCount` days after they signed up, by the server's clock. */
export async function getOwnerDate(owner, dayCount = 0): Promise<string> {
  const { createdAt, timeZone } = await owner.api.get('/me');
  const signUpDate = new Date(createdAt).toLocaleDateString('en-CA', { timeZone });
  return moment(signUpDate).add(dayCount, 'days').format('YYYY-MM-DD');
}

export async function payBill(owner, payee, amountCents: number, dayCount = 0) {
  const sendOn = await getOwnerDate(owner, dayCount);
  return owner.api.post('/bill-payments', { payeeId: payee.id, amountCents, sendOn });
}
