import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/sizes";
import { Type } from "./Type";

interface SectionProps {
  caption?: string;
  children: ReactNode;
}

export function Section({ caption, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {caption ? (
        <Type size="caption" role="heading" aria-level={2} style={styles.caption}>
          {caption}
        </Type>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.section },
  caption: { paddingBottom: SPACE.tight },
});
