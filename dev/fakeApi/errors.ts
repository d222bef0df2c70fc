import type { Schemas } from '../../src/api/types';

type ErrorResponse = Schemas['ErrorResponse'];

/** Thrown by a route handler to answer with an error response. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(
    status: number,
    code: ErrorResponse['code'],
    message: string,
    fieldErrors?: Record<string, string>,
  ) {
    super(message);
    this.status = status;
    this.body = { code, message, fieldErrors };
  }
}

/** Returns `record`, or answers 404 if it is missing. */
export function requireFound<Found>(record: Found | null | undefined): Found {
  if (record === undefined || record === null) throw new Refusal(404, 'not_found', 'Not found');
  return record;
}

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  return requireFound(items.find((item) => item.id === id));
}
