import type { ReactElement } from "react";
import { ToolList } from "@/components/board/ToolList";
import { TOOLS, type ToolId } from "@/components/board/tools";
import { useTiles } from "@/components/board/useBoard";
import { goBack, Page } from "@/components/common/Page";
import { Message } from "@/components/ui/Message";
import { showNotice } from "@/components/ui/Notices";
import { saveTiles } from "@/hooks/shell/useTileLayout";

export default function AddTileScreen(): ReactElement {
  const tiles = useTiles();
  function add(toolId: ToolId): void {
    saveTiles([...tiles, { toolId, size: "1x1" }]);
    showNotice(`${TOOLS[toolId].title} is at the end of the board.`);
    goBack();
  }
  return (
    <Page wide title="Add a Tile">
      {tiles.length >= Object.keys(TOOLS).length ? (
        <Message text="Every tool is on the board already." />
      ) : null}
      <ToolList leftOut={tiles.map(({ toolId }) => toolId)} onChoose={add} />
    </Page>
  );
}
