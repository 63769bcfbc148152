import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Row } from "./Row";
import { TextAction } from "./TextAction";
import { Type } from "./Type";

interface ConfirmedActionProps {
  title: string;
  question: string;
  onConfirm(): void;
}

/** For what cannot be undone: it asks in place, since the app has no dialogs. */
export function ConfirmedAction({ title, question, onConfirm }: ConfirmedActionProps): ReactElement {
  const [asking, setAsking] = useState(false);
  if (!asking) return <TextAction title={title} onPress={() => setAsking(true)} />;
  return (
    <View>
      <Type role="alert">{question}</Type>
      <Row>
        <TextAction
          title={`Yes, ${title}`}
          size="row"
          tone="bad"
          onPress={() => {
            setAsking(false);
            onConfirm();
          }}
        />
        <TextAction title="Cancel" size="row" onPress={() => setAsking(false)} />
      </Row>
    </View>
  );
}
