import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Note } from "@/components/ui/Message";
import { Type } from "@/components/ui/Type";
import type { Tone } from "@/theme/palettes";
import { SPACE } from "@/theme/sizes";

interface RawReportProps {
  tone?: Tone;
  unreadGroups: string[];
  children: ReactNode;
}

/** A report as it was written, and the groups in it that only the pilot can read. */
export function RawReport({ tone, unreadGroups, children }: RawReportProps): ReactElement {
  return (
    <>
      <Type selectable tone={tone} style={styles.raw}>
        {children}
      </Type>
      {unreadGroups.length > 0 ? (
        <Note tone="caution" text={`Not decoded: ${unreadGroups.join(" ")}`} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ raw: { paddingTop: SPACE.small } });
