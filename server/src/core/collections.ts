type NonEmptyArray<Item> = [Item, ...Item[]];

export const appendToGroup = <Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void => {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
};

export const groupBy = <Key, Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyArray<Item>> => {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    appendToGroup(groups, getKey(item), item);
  }
  return groups;
};

const EMPTY_SET: ReadonlySet<never> = new Set();

/** A map from an id to a set of values. */
export class MultiMap<Value> {
  private readonly sets = new Map<string, Set<Value>>();

  add(key: string, value: Value): void {
    this.sets.set(key, (this.sets.get(key) ?? new Set<Value>()).add(value));
  }

  delete(key: string, value: Value): void {
    const values = this.sets.get(key);
    if (values?.delete(value) && values.size === 0) {
      this.sets.delete(key);
    }
  }

  get(key: string): ReadonlySet<Value> {
    return this.sets.get(key) ?? EMPTY_SET;
  }

  getAll(): Value[] {
    return [...this.sets.values()].flatMap(values => [...values]);
  }
}
