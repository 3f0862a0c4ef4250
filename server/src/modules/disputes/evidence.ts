import { and, eq } from 'drizzle-orm';
import { LIMITS } from '@shared/limits';
import type { Dependencies } from '@/dependencies';
import { createConflict, createRefusal, requireFound } from '@/http/problem';
import type { Upload } from '@/http/upload';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import type { EvidenceDocument } from '@/providers/card-disputes';
import { renderAttachedDocument } from './attachments';
import { assertDisputeUnlocked } from './deadlines';
import {
  getDispute,
  getDisputeRow,
  listEvidenceFiles,
  updateDispute,
  type DisputeParams,
} from './disputes';
import type { Dispute } from './schemas';
import { evidenceFiles } from './tables';

export const EVIDENCE_UPLOAD_RULES = {
  maximumBytes: LIMITS.evidenceFileBytes,
  contentTypes: ['image/jpeg', 'image/png', 'application/pdf'],
} as const;

/** Runs `change` under the owner lock if the dispute is not locked, and returns the dispute. */
export function changeUnlockedDispute(
  dependencies: Dependencies,
  params: DisputeParams,
  change: (transaction: OwnerTransaction) => Promise<unknown>,
): Promise<Dispute> {
  return runOwnerTransaction(dependencies, params.userId, async (transaction) => {
    const { db, now } = transaction;
    assertDisputeUnlocked(await getDisputeRow(db, params), now);
    await change(transaction);
    return getDispute(db, { ...params, now });
  });
}

/** Uploading the same file again adds nothing, so a retry after a lost response is safe. */
export function addEvidence(
  dependencies: Dependencies,
  { userId, id, upload }: DisputeParams & { upload: Upload },
): Promise<Dispute> {
  return changeUnlockedDispute(dependencies, { userId, id }, async ({ db, now }) => {
    const isUpload = and(eq(evidenceFiles.disputeId, id), eq(evidenceFiles.kind, 'upload'));
    const isSameFile = and(
      eq(evidenceFiles.fileName, upload.fileName),
      eq(evidenceFiles.content, upload.content),
    );
    if (await db.$count(evidenceFiles, and(isUpload, isSameFile))) return;
    if ((await db.$count(evidenceFiles, isUpload)) >= LIMITS.evidenceFileCount) {
      throw createRefusal({
        code: 'too_many_files',
        detail: `disputeId ${id} already has ${LIMITS.evidenceFileCount} uploads`,
        userMessage: `The limit is ${LIMITS.evidenceFileCount} files. Remove one to add another.`,
        field: 'file',
      });
    }
    await db.insert(evidenceFiles).values({
      ...upload,
      userId,
      disputeId: id,
      kind: 'upload',
      sizeBytes: upload.content.length,
      createdAt: now,
    });
  });
}

export function removeEvidence(
  dependencies: Dependencies,
  { userId, id, fileId }: DisputeParams & { fileId: string },
): Promise<Dispute> {
  return changeUnlockedDispute(dependencies, { userId, id }, async ({ db }) => {
    const file = (await listEvidenceFiles(db, id)).find((file) => file.id === fileId);
    if (requireFound(file, 'file', fileId).kind !== 'upload') {
      throw createConflict({
        code: 'file_not_removable',
        detail: `fileId ${fileId} was attached automatically`,
        userMessage: 'This document is always sent with your evidence.',
      });
    }
    await db.delete(evidenceFiles).where(eq(evidenceFiles.id, fileId));
  });
}

export function saveStatement(
  dependencies: Dependencies,
  { userId, id, statement }: DisputeParams & { statement: string },
): Promise<Dispute> {
  return changeUnlockedDispute(dependencies, { userId, id }, (transaction) =>
    updateDispute(transaction, id, { statement }),
  );
}

/** Stores an attached document at its first read, so that every reader gets the same one. */
export async function readEvidence(
  dependencies: Dependencies,
  { userId, id, fileId }: DisputeParams & { fileId: string },
): Promise<EvidenceDocument> {
  const { db } = dependencies;
  const isFile = and(
    eq(evidenceFiles.userId, userId),
    eq(evidenceFiles.disputeId, id),
    eq(evidenceFiles.id, fileId),
  );
  const [row] = await db.select().from(evidenceFiles).where(isFile);
  const file = requireFound(row, 'file', fileId);
  const content = file.content ?? (await renderAttachedDocument(dependencies, file));
  if (!file.content) {
    await db.update(evidenceFiles).set({ content, sizeBytes: content.length }).where(isFile);
  }
  return { fileName: file.fileName, contentType: file.contentType, content };
}
