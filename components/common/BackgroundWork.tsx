import { useAutoSync } from "@/hooks/useAutoSync";
import { useGlanceUpdates } from "@/hooks/useGlanceUpdates";
import { usePirepDelivery } from "@/hooks/usePirepDelivery";
import { usePushMessages } from "@/hooks/usePushMessages";

/** What goes on whichever screen is open. It is loaded after the first frame. */
export function BackgroundWork(): null {
  usePirepDelivery();
  usePushMessages();
  useAutoSync();
  useGlanceUpdates();
  return null;
}
