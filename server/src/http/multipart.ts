import {
  getMultipartBoundary,
  MultipartParseError,
  parseMultipart,
  type MultipartPart,
} from '@remix-run/multipart-parser';
import type { HonoRequest } from 'hono';
import { refusal } from './refusals.ts';

/** `bytes` copies even a part that is in one piece. */
function bytesOf(part: MultipartPart) {
  return part.content.length === 1 ? part.content[0] : part.bytes;
}

/**
 * A multipart body by field name: a file's bytes, or a field's text. The route limits its size.
 * For a photo, `formData()` is several times slower.
 */
export async function multipartFields(request: HonoRequest): Promise<Record<string, unknown>> {
  const boundary = getMultipartBoundary(request.header('Content-Type') ?? '');
  if (!boundary) return {};

  const body = new Uint8Array(await request.arrayBuffer());
  try {
    const parts = [...parseMultipart(body, { boundary, maxFileSize: body.length })];
    return Object.fromEntries(
      parts.map((part) => [part.name, part.isFile ? bytesOf(part) : part.text]),
    );
  } catch (error) {
    if (error instanceof MultipartParseError) throw refusal(422, 'This upload is not complete.');
    throw error;
  }
}
