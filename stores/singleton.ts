import type * as v from "valibot";
import { createCollection, type Collection } from "./collection";

const ONLY_ID = "only";

/** A collection of one record, which reads as its defaults until it is first changed. */
export interface Singleton<T> {
  collection: Collection<T>;
  get(): T;
  change(fields: Partial<T>): void;
}

export function createSingleton<T extends object>(
  name: string,
  schema: v.GenericSchema<T>,
  defaults: NoInfer<T>,
): Singleton<T> {
  const collection = createCollection(name, schema);
  const get = (): T => collection.get(ONLY_ID) ?? defaults;
  function change(fields: Partial<T>): void {
    // The defaults would be written over the fields that could not be read.
    if (!collection.store.getState().unreadable) collection.save({ ...get(), ...fields }, ONLY_ID);
  }
  return { collection, get, change };
}
