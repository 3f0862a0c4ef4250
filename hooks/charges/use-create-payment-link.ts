import { useMutation } from '@tanstack/react-query';
import type { PaymentRequest } from '@/lib/api/generated';
import { createPaymentRequestMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDeviceServices } from '@/lib/device/services';

/** Creates a link to the hosted page. A link that is not e-mailed opens on this phone. */
export function useCreatePaymentLink() {
  const { browser } = useDeviceServices();
  return useMutation({
    ...createPaymentRequestMutation(),
    onSuccess(request: PaymentRequest) {
      if (!request.emailedAt) void browser.openPage(request.url);
    },
  });
}
