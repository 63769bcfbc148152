import { router } from "expo-router";
import { useCallback, useRef, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { Advisor } from "@/components/routes/advisor/Advisor";
import { RoutePage } from "@/components/routes/RoutePage";
import { IconButton } from "@/components/ui/Icon";
import { tripTitle } from "@/utils/trips/tripText";

export default function AdvisorScreen(): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const showVerdict = useCallback(() => scroller.current?.scrollTo({ y: 0, animated: false }), []);
  return (
    <RoutePage
      wide
      scrollRef={scroller}
      title={(route) => route.name || tripTitle(route)}
      action={({ id }) => (
        <IconButton name="edit" label="Edit Route" onPress={() => router.push(`/routes/${id}/edit`)} />
      )}
    >
      {(route) => <Advisor route={route} onReplanned={showVerdict} />}
    </RoutePage>
  );
}
