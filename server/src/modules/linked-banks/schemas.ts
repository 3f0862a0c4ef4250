import { z } from 'zod';
import { idField } from '@/http/fields';

const RETURN_URL_LENGTH = 500;

export const bankLinkInputSchema = z
  .object({
    /** The app's own deep link. Nothing is added to it, and it must not run script. */
    returnUrl: z.url({ protocol: /^(?!javascript$|data$|file$)/ }).max(RETURN_URL_LENGTH),
    /** Set to reconnect a linked account. */
    accountId: idField.optional(),
  })
  .meta({ id: 'BankLinkInput' });

export type BankLinkInput = z.output<typeof bankLinkInputSchema>;

export const bankLinkSchema = z.object({ id: z.uuid(), url: z.url() }).meta({ id: 'BankLink' });

export type BankLinkSession = z.infer<typeof bankLinkSchema>;
