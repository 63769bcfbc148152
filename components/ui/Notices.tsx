import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { RULE_WIDTH, SPACE } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import { Type } from "./Type";

/** A short notice that goes away by itself. What must not be missed belongs on the page. */
export function showNotice(text: string): void {
  Toast.show({ type: "notice", text1: text });
}

function Notice({ text }: { text: string | undefined }): ReactElement {
  const { ink, background } = usePalette();
  return (
    <View role="alert" style={[styles.notice, { borderColor: ink, backgroundColor: background }]}>
      <Type>{text}</Type>
    </View>
  );
}

const config: ToastConfig = {
  notice: ({ text1, isVisible }) => (isVisible ? <Notice text={text1} /> : null),
};

export function Notices(): ReactElement {
  return <Toast config={config} type="notice" position="bottom" bottomOffset={88} />;
}

const styles = StyleSheet.create({
  notice: { borderWidth: RULE_WIDTH, padding: SPACE.medium, marginHorizontal: SPACE.gutter },
});
