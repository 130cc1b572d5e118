/** A client or a person whose name never reaches the AI provider. */
export interface ProtectedName {
  readonly name: string;
  readonly codeName: string;
  readonly aliases?: readonly string[];
  /** A person's first name or surname. One that is an everyday word matches only capitalised. */
  readonly partialNames?: readonly string[];
}
