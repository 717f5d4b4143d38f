/** Returns whether `record` has every value of `expectedFields`, compared with `===`. */
export function hasFieldValues<T extends object>(record: T, expectedFields: Partial<T>): boolean {
  const keys = Object.keys(expectedFields) as (keyof T)[];
  return keys.every((key) => record[key] === expectedFields[key]);
}
