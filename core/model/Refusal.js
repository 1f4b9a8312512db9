/** Something Tercet won't do, for a reason that the athlete can read: `code` is its text's key. */
export class Refusal extends Error {
  constructor(code, values = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.values = values;
  }
}
