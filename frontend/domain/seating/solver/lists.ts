export const filled = (length: number, value: number): number[] => new Array<number>(length).fill(value);

export function emptyLists<Item = number>(length: number): Item[][] {
  const lists: Item[][] = [];
  for (let index = 0; index < length; index++) lists.push([]);
  return lists;
}

export const range = (length: number): number[] => filled(length, 0).map((_, index) => index);

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** Takes out an item that is in the list, without keeping the order. */
export function remove(list: number[], item: number): void {
  list[list.indexOf(item)] = list[list.length - 1];
  list.pop();
}
