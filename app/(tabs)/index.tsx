import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";

export default function BoardScreen(): ReactElement {
  return <Page title="Board">{null}</Page>;
}
