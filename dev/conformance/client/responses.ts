import { expect } from 'expect';
import { z } from 'zod';
import { errorResponseSchema } from '../../../src/api/schemas/error';
import type { ApiResponse } from './httpClient';

const CONCURRENT_REQUEST_COUNT = 6;

export function isSuccess({ status }: ApiResponse): boolean {
  return status >= 200 && status < 300;
}

export function parseContract<Schema extends z.ZodType>(
  value: unknown,
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Error(`The body does not match openapi.json:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Returns the body of `response`, which must be a 2xx that matches `schema`. */
export function readBody<Schema extends z.ZodType>(
  response: ApiResponse,
  schema: Schema,
): z.output<Schema> {
  if (!isSuccess(response)) {
    throw new Error(`Expected a 2xx status, received ${response.status}`);
  }
  return parseContract(response.body, schema);
}

export function expectError(
  response: ApiResponse,
  status: number,
  code: string,
  fields: Record<string, unknown> = {},
): void {
  expect(response).toMatchObject({ status, body: { code, ...fields } });
  parseContract(response.body, errorResponseSchema);
}

/** Checks that exactly one of `responses` is a success, and that the rest are a 409 with `code`. */
export function expectOneSuccess(responses: readonly ApiResponse[], code: string): void {
  expect(responses.filter(isSuccess).length).toBe(1);
  responses
    .filter(response => !isSuccess(response))
    .forEach(response => expectError(response, 409, code));
}

/** Starts `sendRequest` several times, without waiting for a response in between. */
export function sendConcurrently<Result>(sendRequest: () => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, () => sendRequest()));
}
