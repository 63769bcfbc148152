import { router } from "expo-router";
import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { Message } from "@/components/ui/Message";
import { TextAction } from "@/components/ui/TextAction";

export function MissingAircraft(): ReactElement {
  return (
    <Page title="Aircraft">
      <Message text="This aircraft is not on this device. It may have been deleted." />
      <TextAction title="Your Aircraft" onPress={() => router.dismissTo("/aircraft")} />
    </Page>
  );
}
