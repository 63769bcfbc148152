import AsyncStorage from "@react-native-async-storage/async-storage";
import { distanceNm, type Position } from "@/engine/core/geometry";
import type { PushMessage } from "@/engine/core/storms";
import { SM_PER_NM } from "@/engine/core/units";
import { writeRecords } from "@/services/storage/recordStorage";
import type { MessageHandler, PushChannel } from "./pushChannel";

const KEY_PREFIX = "local-push:";
const LOCAL_TOKEN = "local";

interface LocalChannel extends PushChannel {
  /** Hands a made-up warning to the handlers, if it lies in a registered area. Says whether it did. */
  issue(message: PushMessage, at: Position): Promise<boolean>;
}

const handlers = new Set<MessageHandler>();

/** Push without a server, for the sample weather and for tests. Nothing leaves the device. */
export const localChannel: LocalChannel = {
  async register(areaId, lat, lon, radiusMi) {
    await writeRecords([[KEY_PREFIX + areaId, [lat, lon, radiusMi].join()]]);
    return LOCAL_TOKEN;
  },
  unregister: (areaId) => AsyncStorage.removeItem(KEY_PREFIX + areaId),
  onMessage(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  async issue(message, at) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const isInArea = (await AsyncStorage.multiGet(keys)).some(([, text]) => {
      const [lat = NaN, lon = NaN, radiusMi = NaN] = String(text).split(",").map(Number);
      return distanceNm({ lat, lon }, at) * SM_PER_NM <= radiusMi;
    });
    if (isInArea) for (const handler of handlers) handler(message);
    return isInArea;
  },
};
