import {
  getMultipartBoundary,
  MultipartParseError,
  parseMultipart,
} from '@remix-run/multipart-parser';
import type { HonoRequest } from 'hono';
import { refusal } from './refusals.ts';

/**
 * A multipart body by field name: a file's bytes, or a field's text. The route limits its size.
 * For a photo, `formData()` takes eight times as long.
 */
export async function multipartFields(request: HonoRequest): Promise<Record<string, unknown>> {
  const boundary = getMultipartBoundary(request.header('Content-Type') ?? '');
  if (!boundary) return {};

  const body = new Uint8Array(await request.arrayBuffer());
  try {
    const parts = [...parseMultipart(body, { boundary, maxFileSize: body.length })];
    return Object.fromEntries(
      parts.map((part) => [part.name, part.isFile ? part.bytes : part.text]),
    );
  } catch (error) {
    if (error instanceof MultipartParseError) throw refusal(422, 'This upload is not complete.');
    throw error;
  }
}
