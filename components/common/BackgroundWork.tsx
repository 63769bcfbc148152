import { useAutoSync } from "@/hooks/shell/useAutoSync";
import { useGlanceUpdates } from "@/hooks/glance/useGlanceUpdates";
import { usePirepDelivery } from "@/hooks/pilot/usePirepDelivery";
import { usePushMessages } from "@/hooks/weather/usePushMessages";

/** What goes on whichever screen is open. It is loaded after the first frame. */
export function BackgroundWork(): null {
  usePirepDelivery();
  usePushMessages();
  useAutoSync();
  useGlanceUpdates();
  return null;
}
