import { lookRecord } from "@/schemas/records/looks";
import { createCollection } from "./collection";

/** By route id. They stay on their device, since they say what its screen last showed. */
export const looks = createCollection("looks", lookRecord);
