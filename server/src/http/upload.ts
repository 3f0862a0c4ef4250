import { unescape } from 'node:querystring';
import type { Request, Response } from 'express';
import { fileTypeFromBuffer } from 'file-type';
import multer, { MulterError } from 'multer';
import { createProblem, createRefusal, type Problem } from './problem';

const FORMAT_NAMES = {
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'application/pdf': 'PDF',
} as const;
const MAXIMUM_FILE_NAME_LENGTH = 120;

export type UploadContentType = keyof typeof FORMAT_NAMES;

export interface Upload {
  /** The sender's name for the file, with the extension that matches its content. */
  fileName: string;
  contentType: UploadContentType;
  content: Buffer;
}

interface UploadRules {
  maximumBytes: number;
  contentTypes: readonly UploadContentType[];
}

function createUploadProblem(error: unknown, maximumBytes: number): Problem {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createProblem(413, {
      code: 'file_too_large',
      detail: `file exceeds maximumBytes (${maximumBytes})`,
      userMessage: `That file is too large. The limit is ${maximumBytes / 2 ** 20} MB.`,
      field: 'file',
    });
  }
  return createRefusal({
    code: 'invalid_input',
    detail: 'body must be multipart with exactly one field, named file',
    userMessage: 'Choose one file to upload.',
    field: 'file',
  });
}

function receiveFile(request: Request, maximumBytes: number): Promise<Express.Multer.File> {
  const limits = { fileSize: maximumBytes, files: 1, fields: 0 };
  const parseMultipart = multer({ defParamCharset: 'utf8', limits }).single('file');
  return new Promise((resolve, reject) => {
    parseMultipart(request, request.res as Response, (error: unknown) => {
      if (!error && request.file) resolve(request.file);
      else reject(createUploadProblem(error, maximumBytes));
    });
  });
}

/** Reads the multipart field `file`. The type is judged by content, never by name or header. */
export async function readUpload(request: Request, rules: UploadRules): Promise<Upload> {
  const file = await receiveFile(request, rules.maximumBytes);
  const detectedType = await fileTypeFromBuffer(file.buffer);
  const contentType = rules.contentTypes.find((type) => type === detectedType?.mime);
  if (!detectedType || !contentType) {
    const formatNames = rules.contentTypes.map((type) => FORMAT_NAMES[type]);
    throw createRefusal({
      code: 'unsupported_file_type',
      detail: `file content is ${detectedType?.mime ?? 'of unknown type'}`,
      userMessage: `Choose a ${new Intl.ListFormat('en', { type: 'disjunction' }).format(formatNames)} file.`,
      field: 'file',
    });
  }
  // React Native's FormData percent-encodes the name.
  const baseName = unescape(file.originalname).replace(/\.\w{1,5}$|[\p{Control}/\\]/gu, '');
  const fileName = `${baseName.slice(0, MAXIMUM_FILE_NAME_LENGTH) || 'file'}.${detectedType.ext}`;
  return { fileName, contentType, content: file.buffer };
}
