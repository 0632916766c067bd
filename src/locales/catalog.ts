import type { en } from './en';

interface PluralMessage {
  readonly one?: string;
  readonly few?: string;
  readonly many?: string;
  readonly other: string;
}

// `layers.other` is a plain key, so a plural message is recognized by having both `one` and `other`.
type EnglishPlural = { readonly one: string; readonly other: string };

type Translated<Node> = Node extends string
  ? string
  : Node extends EnglishPlural
    ? PluralMessage
    : { readonly [Key in keyof Node]: Translated<Node[Key]> };

/** The shape of the English catalog, which every other catalog must have. */
export type Catalog = Translated<typeof en>;

type Placeholders<Message> = Message extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type Entries<Node, Prefix extends string = ''> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? { key: `${Prefix}${Key}`; placeholder: Placeholders<Node[Key]> }
    : Node[Key] extends EnglishPlural
      ? { key: `${Prefix}${Key}`; placeholder: 'count' | Placeholders<Node[Key]['other']> }
      : Entries<Node[Key], `${Prefix}${Key}.`>;
}[keyof Node & string];

type PlaceholdersByKey = { [Entry in Entries<typeof en> as Entry['key']]: Entry['placeholder'] };

/** A dotted path such as `common.cancel`. */
export type MessageKey = keyof PlaceholdersByKey;

/** The values that the message needs: none, or one per placeholder. */
export type MessageValues<Key extends MessageKey> = [PlaceholdersByKey[Key]] extends [never]
  ? []
  : [Record<PlaceholdersByKey[Key], string | number>];
