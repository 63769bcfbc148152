import { router, useLocalSearchParams } from "expo-router";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { Page } from "@/components/common/Page";
import { Message } from "@/components/ui/Message";
import { TextAction } from "@/components/ui/TextAction";
import type { Saved } from "@/engine/core/records";
import type { Route } from "@/engine/core/trips";
import { useRoute } from "@/hooks/trips/useRoutes";

interface RoutePageProps extends Pick<ComponentProps<typeof Page>, "wide" | "scrollRef"> {
  action?(route: Saved<Route>): ReactNode;
  title: string | ((route: Route) => string);
  children(route: Saved<Route>): ReactNode;
}

/** A page about the route in the address. */
export function RoutePage({ title, action, children, ...page }: RoutePageProps): ReactElement {
  const route = useRoute(useLocalSearchParams<{ id: string }>().id);
  if (route)
    return (
      <Page {...page} action={action?.(route)} title={typeof title === "string" ? title : title(route)}>
        {children(route)}
      </Page>
    );
  return (
    <Page title="Route">
      <Message text="This route is not on this device. It may have been deleted." />
      <TextAction title="Routes" onPress={() => router.dismissTo("/routes")} />
    </Page>
  );
}
