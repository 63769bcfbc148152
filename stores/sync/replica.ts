import type { Replica } from "@/services/sync/exchange";
import { createShards } from "@/services/sync/shards";
import type { Collection } from "@/stores/collection";
import { adoptWinners, openWhole } from "./adopt";

export function replicaOf(collection: Collection<object>): Replica {
  const { name, schema, store } = collection;
  return {
    name,
    schema,
    shards: createShards(name, () => store.getState().byId),
    isOpen: () => store.getState().opened,
    open: () => openWhole(collection),
    merge: async (records) => (await adoptWinners(collection, records)).stored,
  };
}
