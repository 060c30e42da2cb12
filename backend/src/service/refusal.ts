/** A request that the gym's rules turn down. The message is shown to the user as it is. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, "not_found", `${thing} not found`);
}
