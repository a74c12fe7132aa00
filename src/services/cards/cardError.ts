/** `unavailable` covers being offline, time-outs, server faults and replies that make no sense. */
export type CardFailure = 'unavailable' | 'notFound' | 'refused';

export class CardError extends Error {
  constructor(
    readonly failure: CardFailure,
    reason: string = failure,
  ) {
    super(reason);
  }
}

export const failureOf = (error: unknown): CardFailure =>
  error instanceof CardError ? error.failure : 'unavailable';
