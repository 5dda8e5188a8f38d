/**
 * Gathers the items of all calls made while `gather` waits, and hands them to `run` together.
 * Every one of those calls gets the same result.
 */
export function batched<Item, Result>(
  gather: () => Promise<unknown>,
  run: (items: Item[]) => Result | Promise<Result>,
) {
  let open: { items: Item[]; result: Promise<Result> } | undefined;

  function begin() {
    const items: Item[] = [];
    const result = gather().then(() => {
      open = undefined;
      return run(items);
    });
    return { items, result };
  }

  return (item: Item) => {
    open ??= begin();
    open.items.push(item);
    return open.result;
  };
}
