/** JSON text that PostgreSQL built. It is sent as it is, without parsing it in Node. */
export class SerializedJson<Value> {
  /** Never set at runtime. */
  declare readonly typeMarker?: Value;

  constructor(readonly text: string) {}
}
