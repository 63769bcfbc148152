import { createStore } from "zustand/vanilla";
import type { PushMessage } from "@/engine/core/storms";

/** The id of the made-up warning that the local channel sends. No backend has a text for it. */
export const LOCAL_WARNING_ID = "local-sample";

/** The last push that was opened. Its few words stand in while the full text cannot be had. */
export const openedPush = createStore<{ message: PushMessage | null }>(() => ({ message: null }));
