/** Why a visit could not go on. `reason` is for the log: fixed words, never the site's. */
export class VisitFailure extends Error {
  constructor(
    readonly kind: 'down' | 'slow' | 'strange',
    readonly reason: string
  ) {
    super(reason);
  }
}
