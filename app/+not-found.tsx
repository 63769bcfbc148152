import { router } from "expo-router";
import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";
import { Message } from "@/components/ui/Message";
import { TextAction } from "@/components/ui/TextAction";

export default function NotFoundScreen(): ReactElement {
  return (
    <Page title="Not Found">
      <Message text="There is no page at this address." />
      <TextAction title="Go to the Board" onPress={() => router.replace("/")} />
    </Page>
  );
}
