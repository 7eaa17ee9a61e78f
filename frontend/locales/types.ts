import type { en } from './en';

type Catalogue = typeof en;

/** Chinese has no singular, so `one` is optional. */
interface Plural {
  one?: string;
  other: string;
}

type Shape<Node> = Node extends string
  ? string
  : Node extends { one: string; other: string }
    ? Plural
    : { [Key in keyof Node]: Shape<Node[Key]> };

/** What a translation of one section must hold: exactly the keys that English has. */
export type Messages<Section extends keyof Catalogue> = Shape<Catalogue[Section]>;

type Placeholders<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type Leaves<Node, Path extends string> = Node extends string
  ? { key: Path; names: Placeholders<Node> }
  : Node extends { one: string; other: infer Text }
    ? { key: Path; names: 'count' | Placeholders<Text> }
    : { [Key in keyof Node & string]: Leaves<Node[Key], `${Path}.${Key}`> }[keyof Node & string];

type Leaf = { [Section in keyof Catalogue]: Leaves<Catalogue[Section], Section> }[keyof Catalogue];
type NamesByKey = { [Entry in Leaf as Entry['key']]: Entry['names'] };

export type MessageKey = keyof NamesByKey;

/** The values that a message needs: none, or one for each of its placeholders. */
export type MessageValues<Key extends MessageKey> = [NamesByKey[Key]] extends [never]
  ? []
  : [values: Record<NamesByKey[Key], string | number>];
