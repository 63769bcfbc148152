import type { ReactElement } from "react";
import { Page } from "@/components/common/Page";

export default function ToolsScreen(): ReactElement {
  return <Page title="Tools">{null}</Page>;
}
