import { useMutation } from '@tanstack/react-query';
import { getProblem } from '@/lib/api/errors';
import type { Account } from '@/lib/api/generated';
import { completeBankLink, startBankLink } from '@/lib/api/generated/sdk.gen';
import { useDeviceServices } from '@/lib/device/services';

/**
 * Links a bank on the provider's hosted page, or reconnects `accountId`. The result is null when
 * the owner left the page without finishing.
 */
export function useBankLink() {
  const { browser } = useDeviceServices();
  return useMutation({
    async mutationFn({ accountId }: { accountId?: string }): Promise<Account | null> {
      const body = { returnUrl: browser.returnUrl, accountId };
      const { data: link } = await startBankLink({ body, throwOnError: true });
      // The server is asked either way: Android can report a finished page as closed.
      await browser.openSession(link.url);
      try {
        return (await completeBankLink({ path: { id: link.id }, throwOnError: true })).data;
      } catch (error) {
        if (getProblem(error)?.code === 'link_not_finished') return null;
        throw error;
      }
    },
  });
}
