import { testPushSenderContract } from '@test/contracts/push-sender';

testPushSenderContract(async ({ fakes: { pushSender } }) => {
  await pushSender.unregisterToken('uninstalled');
  return { pushSender, registeredToken: 'installed', unregisteredToken: 'uninstalled' };
});
