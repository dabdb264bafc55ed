/**
 * A value kept as JSON outside the heap. As objects it takes three times the memory, so those last
 * only while something else holds them, and are the same for that long.
 */
export class Packed<Value extends object> {
  readonly #json: Buffer;
  #inUse: WeakRef<Value> | undefined;

  constructor(value: Value) {
    const json = JSON.stringify(value);
    // Not from Node's shared pool, of which a small entry would hold on to 8 kB.
    this.#json = Buffer.alloc(Buffer.byteLength(json), json);
  }

  get bytes() {
    return this.#json.length;
  }

  get value() {
    let value = this.#inUse?.deref();
    if (!value) this.#inUse = new WeakRef((value = JSON.parse(this.#json.toString()) as Value));
    return value;
  }
}
