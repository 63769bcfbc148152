import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { Column, Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { TOOL_GROUPS, TOOLS, type ToolId } from "./tools";

interface ToolListProps {
  leftOut?: readonly ToolId[];
  onChoose(toolId: ToolId): void;
}

const GROUP_WIDTH = { flexBasis: 280, flexShrink: 1 };

/** The tools by group, in as many columns as fit. */
export function ToolList({ leftOut = [], onChoose }: ToolListProps): ReactElement {
  const shown = (Object.keys(TOOLS) as ToolId[]).filter((id) => !leftOut.includes(id));
  return (
    <Row>
      {TOOL_GROUPS.map((group) => {
        const ids = shown.filter((id) => TOOLS[id].group === group);
        return ids.length === 0 ? null : (
          <Column key={group} style={GROUP_WIDTH}>
            <Section caption={group}>
              {ids.map((id) => (
                <ListRow
                  key={id}
                  title={TOOLS[id].title}
                  readings={[TOOLS[id].hint]}
                  onPress={() => onChoose(id)}
                />
              ))}
            </Section>
          </Column>
        );
      })}
    </Row>
  );
}
