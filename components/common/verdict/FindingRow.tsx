import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { TextAction } from "@/components/ui/TextAction";
import { Type } from "@/components/ui/Type";
import type { Assessment, Finding, FindingStatus } from "@/engine/core/assessment";
import { useNow } from "@/hooks/useNow";
import { RULE_WIDTH, SPACE } from "@/theme/sizes";
import { usePalette } from "@/theme/usePalette";
import { clockText, localAndZuluText } from "@/utils/localTime";
import { measureText, placeOfFinding, sourceText } from "@/utils/trips/tripText";
import { joinReadings } from "@/utils/unitText";
import { STATUS_TONES, STATUS_WORDS } from "@/utils/trips/verdictText";

const STATUS_ICONS: Record<FindingStatus, IconName> = {
  fail: "close",
  caution: "priority-high",
  unknown: "question-mark",
  pass: "check",
};

interface FindingRowProps {
  finding: Finding;
  assessment: Assessment;
  /** Under a heading that already says where and when. */
  placed?: boolean;
  /** The same finding at later times. */
  repeats?: Finding[];
}

/** One line of the verdict. A press opens its receipt. */
export function FindingRow({ finding, assessment, placed, repeats = [] }: FindingRowProps): ReactElement {
  const nowMs = useNow();
  const [open, setOpen] = useState(false);
  const { status, text } = finding;
  const { place, timeZone } = placeOfFinding(finding, assessment);
  const when = localAndZuluText(Date.parse(finding.time), timeZone, nowMs);
  const again = repeats.map(({ time }) => clockText(Date.parse(time), timeZone)).join(", ");
  const where = place && !placed ? joinReadings(place, when, again && `Also at ${again}`) : "";
  return (
    <View>
      <ListRow
        marker={<Icon name={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />}
        title={text}
        size={status === "fail" && !placed ? "row" : "body"}
        readings={[where]}
        label={joinReadings(`${STATUS_WORDS[status]}: ${text}`, where)}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open ? <FindingReceipt finding={finding} when={when} /> : null}
    </View>
  );
}

function FindingReceipt({ finding, when }: { finding: Finding; when: string }): ReactElement {
  const nowMs = useNow();
  const { muted } = usePalette();
  const { receipt } = finding;
  const stationId = receipt?.stationId;
  const lines = [
    measureText(finding),
    `Judged for ${when}`,
    receipt && sourceText(receipt, nowMs),
    receipt?.note,
  ];
  return (
    <View style={[styles.receipt, { borderColor: muted }]}>
      {lines.map((line, index) =>
        line ? (
          <Type key={index} size="caption">
            {line}
          </Type>
        ) : null,
      )}
      {receipt?.raw ? (
        <Type size="caption" tone="muted" selectable>
          {receipt.raw}
        </Type>
      ) : null}
      {stationId ? (
        <TextAction
          size="body"
          title={`Open ${stationId}`}
          onPress={() => router.push(`/station/${stationId}`)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: {
    borderLeftWidth: RULE_WIDTH,
    marginLeft: 12,
    paddingLeft: 19,
    marginBottom: SPACE.small,
    gap: SPACE.tight,
  },
});
