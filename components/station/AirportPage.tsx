import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Page } from "@/components/common/Page";
import { Message } from "@/components/ui/Message";
import { TextAction } from "@/components/ui/TextAction";
import type { Airport } from "@/engine/core/airports";
import { useAirport } from "@/hooks/places/useAirports";

interface AirportPageProps {
  /** Follows the airport's id in the title. */
  subject?: string;
  action?(airport: Airport): ReactNode;
  children(airport: Airport): ReactNode;
}

/** A page about the airport that the route's `id` names. */
export function AirportPage({ subject, action, children }: AirportPageProps): ReactElement {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const airport = useAirport(id);
  const ident = airport?.ident ?? id.toUpperCase().slice(0, 10);
  return (
    <Page title={subject ? `${ident} ${subject}` : ident} action={airport && action?.(airport)}>
      {airport === undefined ? <Message text="Looking up the airport…" /> : null}
      {airport === null ? (
        <>
          <Message text={`No airport has the id ${ident}.`} />
          <TextAction title="Search for an Airport" onPress={() => router.navigate("/search")} />
        </>
      ) : null}
      {airport ? children(airport) : null}
    </Page>
  );
}
