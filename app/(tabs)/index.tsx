import { lazy, Suspense, useState, type ReactElement } from "react";
import { BoardGrid } from "@/components/board/BoardGrid";
import { SampleOffer } from "@/components/common/FeedState";
import { PageFrame } from "@/components/common/Page";
import { tapFeedback } from "@/components/ui/haptics";
import { IconButton } from "@/components/ui/Icon";
import { Message } from "@/components/ui/Message";
import { ScrollArea } from "@/components/ui/ScrollArea";
import { useLiveWeatherProbe } from "@/hooks/shell/useLiveWeatherProbe";
import { WIDE_WIDTH } from "@/theme/sizes";

const BoardEditor = lazy(async () => ({
  default: (await import("@/components/board/BoardEditor")).BoardEditor,
}));

function Board({ onEdit }: { onEdit(): void }): ReactElement {
  return (
    <ScrollArea maxWidth={WIDE_WIDTH}>
      <SampleOffer feed={useLiveWeatherProbe()} />
      <BoardGrid onEdit={onEdit} />
    </ScrollArea>
  );
}

export default function BoardScreen(): ReactElement {
  const [editing, setEditing] = useState(false);
  function edit(): void {
    tapFeedback();
    setEditing(true);
  }
  return (
    <PageFrame
      title={editing ? "Edit Board" : "Board"}
      action={
        <IconButton
          name={editing ? "check" : "tune"}
          label={editing ? "Done" : "Edit Board"}
          onPress={() => setEditing(!editing)}
        />
      }
    >
      <Suspense fallback={<Message text="Opening the editor…" />}>
        {editing ? <BoardEditor /> : <Board onEdit={edit} />}
      </Suspense>
    </PageFrame>
  );
}
