import type { ReactElement } from "react";
import { ToolList } from "@/components/board/ToolList";
import { useOpenTool } from "@/components/board/useOpenTool";
import { Page } from "@/components/common/Page";

export default function ToolsScreen(): ReactElement {
  const openTool = useOpenTool();
  return (
    <Page wide title="Tools">
      <ToolList onChoose={openTool} />
    </Page>
  );
}
