import type { Dependencies } from '@/dependencies';
import { createConflict } from '@/http/problem';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { enqueueMail } from '@/mail/mail-queue';
import { getDeletionChecklist } from './deletion-checklist';
import { eraseOwner } from './erasure';
import { revokePartnerAccessJob } from './partner-revocation';

export function deleteOwner(dependencies: Dependencies, userId: string): Promise<void> {
  return runOwnerTransaction(dependencies, userId, async (transaction) => {
    const { db, config, owner } = transaction;
    if (owner.deletedAt) return;

    const checklist = await getDeletionChecklist(transaction);
    if (!checklist.canDelete) {
      throw createConflict({
        code: 'deletion_blocked',
        detail: `userId ${userId} has blockers: ${JSON.stringify(checklist)}`,
        userMessage: 'Finish the items on the checklist before you delete your account.',
      });
    }

    await eraseOwner(transaction);
    await revokePartnerAccessJob.enqueue(db, { userId, ssnToken: owner.ssnToken });
    await enqueueMail(transaction, {
      to: owner.email,
      subject: 'Your Paidwick account is deleted',
      heading: 'Your account is deleted',
      paragraphs: [
        'Your plans and repeating invoices have stopped, your pay links no longer work, and your devices are signed out.',
        'We erased your personal data, except the records that the law requires us to keep: your identity check, your payment history, the invoices you sent and our review decisions.',
        `If you didn't ask for this, write to ${config.supportEmail}.`,
      ],
    });
  });
}
